//! Nutrient names in English, French, German, Spanish, Italian, Portuguese, Dutch, Polish and the
//! Scandinavian languages, in lower case without diacritics.

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub enum Nutrient {
    Energy,
    Protein,
    Carbs,
    Fat,
    Fiber,
    Sugar,
}

/// `None` marks words that name a part of a nutrient or another row, such as `saturated fat`.
const TERMS: [(Option<Nutrient>, &str); 7] = [
    (
        Some(Nutrient::Energy),
        "calories calorias energy energie energia energi energetique energetico energetica \
         energetische energetyczna brennwert",
    ),
    (
        Some(Nutrient::Protein),
        "protein proteines proteinas proteine eiweiss eiweib eiwit eiwitten bialko",
    ),
    (
        Some(Nutrient::Carbs),
        "carbohydrate carbohydrates carb carbs glucides kohlenhydrate hidratos carbono \
         carbohidratos carboidrati koolhydraten weglowodany kolhydrat kulhydrat karbohydrat",
    ),
    (
        Some(Nutrient::Fat),
        "fat fats lipides grasses fett grasa grasas grassi lipidos gorduras vet vetten tluszcz fedt",
    ),
    (
        Some(Nutrient::Fiber),
        "fibre fibres fiber fibra ballaststoffe vezels voedingsvezel blonnik kostfibre",
    ),
    (
        Some(Nutrient::Sugar),
        "sugar sugars sucres zucker azucares zuccheri acucares suikers cukry sockerarter \
         sukkerarter",
    ),
    (
        None,
        "sat saturated saturates satures saturadas saturados saturi gesattigte verzadigde \
         nasycone mattat maettede mettede unsaturated monounsaturated polyunsaturated \
         monoinsatures polyinsatures mono poly trans fatty acides acidos acidi fettsauren \
         vetzuren kwasy added ajoutes anadidos includes incl soluble insoluble alcohol alcohols \
         alcool polyols other net from cholesterol sodium",
    ),
];

/// Returns the nutrient that a row's name denotes, allowing for OCR errors in its `words`.
pub fn identify_nutrient(words: &[String]) -> Option<Nutrient> {
    let matches: Option<Vec<Nutrient>> = words.iter().filter_map(|word| match_term(word)).collect();
    matches?.pop()
}

fn match_term(word: &str) -> Option<Option<Nutrient>> {
    TERMS
        .iter()
        .flat_map(|(nutrient, terms)| terms.split(' ').map(move |term| (*nutrient, term)))
        .filter_map(|(nutrient, term)| Some((nutrient, get_edit_distance(word, term)?)))
        .min_by_key(|(_, distance)| *distance)
        .map(|(nutrient, _)| nutrient)
}

/// Returns the edit distance, or `None` when `word` is too distant to be a misreading of `term`.
pub fn get_edit_distance(word: &str, term: &str) -> Option<usize> {
    let max_distance = match term.len() {
        ..=4 => 0,
        5..=7 => 1,
        8..=11 => 2,
        _ => 3,
    };
    if word.len().abs_diff(term.len()) > max_distance {
        return None;
    }
    Some(strsim::levenshtein(word, term)).filter(|distance| *distance <= max_distance)
}
