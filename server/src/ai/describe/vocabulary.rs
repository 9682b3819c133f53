//! English word lists for parsing and matching, separated by spaces.

use itertools::Itertools;

/// Words that name neither a food nor an amount.
pub const FILLER_WORDS: &str = "\
    i im ive id we weve me my our us he she they you it its that this these those there the some \
    any of to by as so oh um umm uh uhh er hmm ok okay well yeah yes hi hey please thanks lol like \
    had have has having ate eat eaten eating drank drink drinking drunk was were is are be been am \
    did do got get grabbed took bought ordered made make enjoyed shared finished tried went ended \
    snacked munched log add added put up out off over down just only also too again still even \
    think guess maybe probably perhaps about around roughly approx approximately almost nearly \
    really very pretty quite kind sort bit lot lots more extra each total all both own usual \
    today tonight yesterday morning afternoon evening night noon midday last earlier early late \
    now day breakfast brunch lunch dinner supper snack snacks meal dessert time way top \
    nice good great delicious tasty yummy lovely quick favourite favorite leftover leftovers \
    mom mum dad friend friends wife husband partner family work car go \
    topped served dipped covered drizzled sprinkled filled along together followed";

/// Words that end one food's name, and may also occur inside the name of a dish.
pub const CONNECTORS: &str = "and n with on in";

/// Words that always end one food's name.
pub const SEPARATOR_WORDS: &str = "then plus but or later after before while for alongside";

/// Words that introduce an absent ingredient.
pub const NEGATIONS: &str = "no not without hold minus sans didnt skipped instead";

/// Words between a negation and the noun that it excludes, as in `no extra sour cream`.
pub const NEGATED_MODIFIERS: &str =
    "have eat drink of a an the any extra added sour whipped ice hot soy salad egg olive peanut";

/// Words that introduce a place or a time.
pub const LOCATION_PREPOSITIONS: &str = "at from during";

/// Words that refine a food but change its nutrients little, so a match may lack them.
pub const OPTIONAL_WORDS: &str = "\
    cooked fresh frozen plain regular whole homemade organic natural ripe hot cold warm iced black \
    grilled baked roasted roast steamed boiled broiled poached toasted seared air popped hard soft \
    sliced chopped diced cubed shredded grated melted peeled crushed baby lean boneless skinless \
    salted unsalted unsweetened spicy mild thin thick crispy crunchy smooth creamy virgin \
    mixed red green white";

/// Words that refine a food and that a match must contain.
pub const PREPARATION_WORDS: &str = "raw dry dried uncooked fried scrambled mashed canned diet";

/// Words for an uncooked food, which people and catalogs use interchangeably.
pub const UNCOOKED_WORDS: [&str; 3] = ["uncooked", "dry", "raw"];

/// Units that can follow the name, as in `2 pizza slices`, and are never part of one.
pub const TRAILING_UNITS: &str = "slice piece link spear fillet stalk clove";

/// Stemmed words that the head of a catalog name may have although people omit them: `Fish, salmon`.
pub const CLASS_TERMS: &str = "\
    alcoholic bean beef beverage bread candi cereal cheese coffee cooki cracker cream crustacean \
    dip dressing drink fish fruit lettuce melon mollusk nut pepper pork potato sauce seed snack \
    spice squash sushi tea wine";

/// Foods, the additions that are less than a serving when they come `with` them, and their unit.
pub const SMALL_ADDITIONS: &[(&str, &str, &str)] = &[
    (
        "americano coffee coffees espresso latte cappuccino tea teas",
        "milk cream",
        "splash",
    ),
    (
        "yogurt yoghurt oatmeal porridge",
        "granola muesli",
        "handful",
    ),
];

pub fn contains_word(list: &str, word: &str) -> bool {
    list.split_ascii_whitespace().any(|entry| entry == word)
}

pub fn remove_optional_words(name: &str) -> String {
    name.split(' ')
        .filter(|word| !contains_word(OPTIONAL_WORDS, word))
        .join(" ")
}
