//! British and informal food names, with the American names that the USDA data uses.

use std::sync::LazyLock;

use crate::foods::terms::extract_terms;

const SYNONYM_PENALTY: f64 = 0.3;
/// The reverse direction is often ambiguous: a cookie is a biscuit, but not an American one.
const REVERSE_SYNONYM_PENALTY: f64 = 3.0;

const COOKING_METHOD_PENALTY: f64 = 2.0;

/// USDA lists most vegetables as `cooked`, whatever the method.
const COOKING_METHODS: &[&str] = &[
    "baked", "boiled", "grilled", "roasted", "sauteed", "steamed",
];

const SYNONYM_PAIRS: &[(&str, &str)] = &[
    ("americano", "brewed coffee"),
    ("aubergine", "eggplant"),
    ("bap", "roll"),
    ("bbq", "barbecue"),
    ("beetroot", "beet"),
    ("bell pepper", "sweet pepper"),
    ("bicarbonate of soda", "baking soda"),
    ("biscuit", "cookie"),
    ("black coffee", "brewed coffee"),
    ("blt", "bacon lettuce tomato sandwich"),
    ("bolognese", "meat sauce"),
    ("broad bean", "fava bean"),
    ("burger", "hamburger"),
    ("butter bean", "lima bean"),
    ("candy floss", "cotton candy"),
    ("capsicum", "sweet pepper"),
    ("caster sugar", "granulated sugar"),
    ("catsup", "ketchup"),
    ("chile", "chili"),
    ("chilli", "chili"),
    ("coke", "coca cola"),
    ("coriander", "cilantro"),
    ("cornflour", "cornstarch"),
    ("cos", "romaine"),
    ("courgette", "zucchini"),
    ("crisps", "potato chips"),
    ("decaf", "decaffeinated"),
    ("donut", "doughnut"),
    ("double cream", "heavy cream"),
    ("drip coffee", "brewed coffee"),
    ("fibre", "fiber"),
    ("filet", "fillet"),
    ("filter coffee", "brewed coffee"),
    ("fish finger", "fish stick"),
    ("fizzy drink", "soft drink"),
    ("flat white", "latte"),
    ("flavour", "flavor"),
    ("flavoured", "flavored"),
    ("fries", "french fries"),
    ("full fat", "whole"),
    ("gammon", "ham"),
    ("garbanzo", "chickpea"),
    ("garbanzo bean", "chickpea"),
    ("gherkin", "pickle"),
    ("haricot bean", "navy bean"),
    ("houmous", "hummus"),
    ("ice lolly", "popsicle"),
    ("icing sugar", "powdered sugar"),
    ("jacket potato", "baked potato"),
    ("lager", "beer"),
    ("lasagne", "lasagna"),
    ("linseed", "flax seed"),
    ("liquorice", "licorice"),
    ("long black", "brewed coffee"),
    ("mac", "macaroni"),
    ("maize", "corn"),
    ("mangetout", "snowpea"),
    ("mash", "mashed potato"),
    ("mayo", "mayonnaise"),
    ("mince", "ground"),
    ("minced", "ground"),
    ("natural yogurt", "plain yogurt"),
    ("oat drink", "oat milk"),
    ("oj", "orange juice"),
    ("omelette", "omelet"),
    ("pak choi", "bok choy"),
    ("pb", "peanut butter"),
    ("pbj", "peanut butter jelly sandwich"),
    ("pitta", "pita"),
    ("plain flour", "all purpose flour"),
    ("porridge", "oatmeal"),
    ("prawn", "shrimp"),
    ("rapeseed", "canola"),
    ("rasher", "bacon"),
    ("roast", "roasted"),
    ("rocket", "arugula"),
    ("runner bean", "green bean"),
    ("satsuma", "tangerine"),
    ("savoury", "savory"),
    ("scallion", "green onion"),
    ("semi skimmed", "reduced fat"),
    ("single cream", "light cream"),
    ("skimmed", "skim"),
    ("soda", "soft drink"),
    ("soya", "soy"),
    ("spaghetti", "pasta"),
    ("sparkling", "carbonated"),
    ("spring onion", "green onion"),
    ("sultana", "golden raisin"),
    ("swede", "rutabaga"),
    ("sweetcorn", "corn"),
    ("tinned", "canned"),
    ("toast", "toasted bread"),
    ("toastie", "grilled sandwich"),
    ("treacle", "molasses"),
    ("veg", "vegetable"),
    ("veggie", "vegetable"),
    ("whisky", "whiskey"),
    ("wholegrain", "whole grain"),
    ("wholemeal", "whole wheat"),
    ("yoghurt", "yogurt"),
];

pub struct Synonym {
    pub typed_terms: Vec<String>,
    pub catalog_terms: Vec<String>,
    pub penalty: f64,
}

static SYNONYMS: LazyLock<Vec<Synonym>> = LazyLock::new(|| {
    let create_synonym = |typed_name: &str, catalog_name: &str, penalty| Synonym {
        typed_terms: extract_terms(typed_name),
        catalog_terms: extract_terms(catalog_name),
        penalty,
    };
    SYNONYM_PAIRS
        .iter()
        .flat_map(|(name, usda_name)| {
            [
                create_synonym(name, usda_name, SYNONYM_PENALTY),
                create_synonym(usda_name, name, REVERSE_SYNONYM_PENALTY),
            ]
        })
        .chain(
            COOKING_METHODS
                .iter()
                .map(|method| create_synonym(method, "cooked", COOKING_METHOD_PENALTY)),
        )
        .collect()
});

/// `terms` may be in either order, as the words of a query may.
pub fn find_synonyms(terms: &[String]) -> impl Iterator<Item = &'static Synonym> {
    SYNONYMS.iter().filter(move |synonym| {
        synonym.typed_terms == terms || synonym.typed_terms.iter().rev().eq(terms)
    })
}

/// Returns the terms that have a synonym on their own.
pub fn list_single_terms() -> impl Iterator<Item = &'static str> {
    SYNONYMS
        .iter()
        .filter(|synonym| synonym.typed_terms.len() == 1)
        .map(|synonym| synonym.typed_terms[0].as_str())
}
