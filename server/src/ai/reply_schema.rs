//! The JSON Schema of a structured reply, limited to what every inference server supports.

use serde::{Serialize, Serializer, ser::SerializeMap};

pub type Property = (&'static str, ReplySchema);

/// Not a `serde_json::Value`, which sorts keys: a constrained model writes properties in schema
/// order, and it must name a food before it estimates that food's nutrients.
#[derive(Clone)]
pub enum ReplySchema {
    Integer,
    Number,
    NullableNumber,
    String,
    Enum(&'static [&'static str]),
    Array(Box<Self>),
    /// Every property is required.
    Object(Vec<Property>),
}

struct OrderedProperties<'a>(&'a [Property]);

impl Serialize for OrderedProperties<'_> {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_map(self.0.iter().map(|(name, schema)| (name, schema)))
    }
}

impl Serialize for ReplySchema {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        let mut map = serializer.serialize_map(None)?;
        match self {
            Self::Integer => map.serialize_entry("type", "integer")?,
            Self::Number => map.serialize_entry("type", "number")?,
            Self::NullableNumber => map.serialize_entry("type", &["number", "null"])?,
            Self::String => map.serialize_entry("type", "string")?,
            Self::Enum(values) => {
                map.serialize_entry("type", "string")?;
                map.serialize_entry("enum", values)?;
            }
            Self::Array(items) => {
                map.serialize_entry("type", "array")?;
                map.serialize_entry("items", items)?;
            }
            Self::Object(properties) => {
                let names: Vec<_> = properties.iter().map(|(name, _)| name).collect();
                map.serialize_entry("type", "object")?;
                map.serialize_entry("properties", &OrderedProperties(properties))?;
                map.serialize_entry("required", &names)?;
                map.serialize_entry("additionalProperties", &false)?;
            }
        }
        map.end()
    }
}
