//! English word lists for parsing and matching, separated by spaces.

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
    topped served mixed dipped covered drizzled sprinkled filled along together followed";

/// Words that end one food's name, and may also occur inside the name of a dish.
pub const CONNECTORS: &str = "and n with on in";

/// Words that always end one food's name.
pub const SEPARATOR_WORDS: &str = "then plus but or later after before while for alongside";

/// Words that introduce an absent ingredient.
pub const NEGATIONS: &str = "no not without hold minus sans";

/// Words between a negation and the noun that it excludes, as in `no extra sour cream`.
pub const NEGATED_MODIFIERS: &str =
    "a an the any extra added sour whipped ice hot soy salad egg olive peanut";

/// Words that introduce a place or a time.
pub const LOCATION_PREPOSITIONS: &str = "at from during";

/// Words that refine a food but change its nutrients little, so a match may lack them.
pub const OPTIONAL_WORDS: &str = "\
    cooked fresh frozen plain regular whole homemade organic natural ripe hot cold warm iced black \
    grilled baked roasted roast steamed boiled broiled poached toasted seared air popped hard soft \
    sliced chopped diced cubed shredded grated melted peeled crushed baby lean boneless skinless \
    salted unsalted unsweetened spicy mild thin thick crispy crunchy smooth creamy virgin red green";

/// Words that refine a food and that a match must contain.
pub const PREPARATION_WORDS: &str = "raw dry dried uncooked fried scrambled mashed canned diet";

/// Units that can follow the name, as in `2 pizza slices`, and are never part of one.
pub const TRAILING_UNITS: &str = "slice piece link spear fillet stalk clove";

/// Stems that a catalog name may begin or end with although people omit them: `Fish, salmon`.
pub const CLASS_STEMS: &str = "\
    alcoholic bean beef beverage bread candy cereal cheese coffee cooky cracker cream crustacean \
    dip drink fish fruit green lettuce melon mollusk nut pancake pepper pork potato seed snack \
    soft spice squash sushi tea wine";

/// Stems in a catalog name that do not make the food a special variant.
pub const NEUTRAL_STEMS: &str = "\
    a added and as cooked eaten fat fresh from in made method nf no not ns of on or plain raw \
    regular the to type whole with without";

/// Everyday names, as stems, and the catalog's wording for them. The longest name is first.
pub const SYNONYMS: &[(&str, &str)] = &[
    ("french toast", "french toast"),
    ("grilled cheese sandwich", "grilled cheese sandwich"),
    ("grilled cheese", "grilled cheese sandwich"),
    ("big mac", "big mac"),
    ("halfandhalf", "half and half"),
    ("halfnhalf", "half and half"),
    ("halfhalf", "half and half"),
    ("pbj", "peanut butter and jelly sandwich"),
    ("toast", "bread toasted"),
    ("mac", "macaroni"),
    ("mayo", "mayonnaise"),
    ("coke", "cola"),
    ("dry", "raw"),
    ("uncooked", "raw"),
];
