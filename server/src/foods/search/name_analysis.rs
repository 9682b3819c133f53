//! Finds the grammatical role of each word in a food's name.

use crate::foods::terms::{is_stop_word, split_words, stem_word};

/// The head of a name is the part before its first comma or preposition.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Role {
    /// The last word of the head, which says what the food is.
    HeadNoun,
    HeadModifier,
    /// After a comma.
    Detail,
    /// After `with`, `in` or `on`, or after `and` outside the head.
    Accompaniment,
    /// After `no` or `without`: the food lacks it.
    Negated,
}

pub struct NameTerm {
    pub term: String,
    pub role: Role,
    /// Whether a comma, a parenthesis or the end of the name follows.
    pub is_last_in_segment: bool,
    /// The term on the other side of an adjacent `or`.
    pub alternative_term: Option<String>,
}

impl NameTerm {
    pub fn is_in_head(&self) -> bool {
        matches!(self.role, Role::HeadNoun | Role::HeadModifier)
    }
}

pub fn analyze_name(name: &str) -> Vec<NameTerm> {
    let mut terms: Vec<NameTerm> = Vec::new();
    for (index, segment) in name.split([',', '(']).enumerate() {
        let mut role = if index == 0 {
            Role::HeadModifier
        } else {
            Role::Detail
        };
        let mut follows_or = false;
        for word in split_words(segment) {
            match word.as_str() {
                "no" | "non" | "not" | "without" | "excluding" => role = Role::Negated,
                "with" | "in" | "on" => role = Role::Accompaniment,
                "and" if role == Role::Detail => role = Role::Accompaniment,
                _ => {}
            }
            if !is_stop_word(&word) {
                let term = stem_word(&word);
                let alternative_term = terms.last_mut().filter(|_| follows_or).map(|previous| {
                    previous.alternative_term = Some(term.clone());
                    previous.term.clone()
                });
                terms.push(NameTerm {
                    term,
                    role,
                    is_last_in_segment: false,
                    alternative_term,
                });
            }
            follows_or = word == "or";
        }
        if let Some(last_term) = terms.last_mut() {
            last_term.is_last_in_segment = true;
        }
    }
    if let Some(last_head_term) = terms.iter_mut().rfind(|term| term.is_in_head()) {
        last_head_term.role = Role::HeadNoun;
    }
    terms
}

#[cfg(test)]
mod tests {
    use super::{Role::*, *};

    #[test]
    fn assigns_a_role_to_each_term() {
        let terms = analyze_name("Tuna salad with egg, fresh, no dressing");

        let roles: Vec<Role> = terms.iter().map(|term| term.role).collect();
        assert_eq!(
            roles,
            [
                HeadModifier,
                HeadNoun,
                Accompaniment,
                Detail,
                Negated,
                Negated
            ]
        );
    }
}
