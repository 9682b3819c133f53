use super::*;
use crate::foods::food::BaseUnit;
use crate::labels::LabelReading;
use crate::labels::consensus::Consensus;

const US_TABLE: &str = "Nutrition Facts
    Serving size 1 1/2 cups (60g)
    Amount per serving
    Calories 240
    Total Fat 6g 8%
    Saturated Fat 1.5g 8%
    Sodium 210mg 9%
    Total Carbohydrate 41g 15%
    Dietary Fiber 5g 18%
    Total Sugars 11g
    Includes 9g Added Sugars 18%
    Protein 7g";
const US_AMOUNTS: Amounts = (240.0, 7.0, 41.0, 6.0, Some(5.0), Some(11.0));

const UK_TABLE: &str = "Typical values Per 100g Per 45g serving
    Energy 1580kJ 711kJ
    375kcal 169kcal
    Fat 6.1g 2.7g
    of which saturates 1.2g 0.5g
    Carbohydrate 64.5g 29.0g
    of which sugars 17.3g 7.8g
    Fibre 8.4g 3.8g
    Protein 11.2g 5.0g
    Salt 0.30g 0.14g";
const UK_AMOUNTS: Amounts = (375.0, 11.2, 64.5, 6.1, Some(8.4), Some(17.3));

/// kcal, protein, carbohydrate, fat, fibre and sugar.
type Amounts = (f64, f64, f64, f64, Option<f64>, Option<f64>);

fn create_parser(text: &str) -> TableParser {
    let create_word = |text: &str| Word {
        text: text.into(),
        confidence: 0.95,
    };
    let mut parser = TableParser::default();
    for line in text.lines() {
        parser.add_line(&line.split_whitespace().map(create_word).collect_vec());
    }
    parser
}

fn read_text(text: &str) -> Option<LabelReading> {
    let mut consensus = Consensus::default();
    consensus.add_table(create_parser(text).finish());
    consensus.get_best_reading()
}

fn read_amounts(text: &str) -> Amounts {
    let nutrients = read_text(text)
        .expect("text has no accepted reading")
        .nutrients;
    (
        nutrients.kcal,
        nutrients.protein_g,
        nutrients.carbs_g,
        nutrients.fat_g,
        nutrients.fiber_g,
        nutrients.sugar_g,
    )
}

fn read_basis(text: &str) -> Option<Basis> {
    read_text(text).map(|reading| reading.basis)
}

#[test]
fn reads_the_amounts_of_a_us_table() {
    assert_eq!(read_amounts(US_TABLE), US_AMOUNTS);
}

#[test]
fn reads_the_serving_of_a_us_table() {
    let reading = read_text(US_TABLE).unwrap();

    assert_eq!(reading.basis, Basis::PerServing);
    assert_eq!(
        reading.serving_size,
        Some(ServingSize {
            amount: 60.0,
            unit: BaseUnit::G
        })
    );
    assert_eq!(reading.serving_label.as_deref(), Some("1 1/2 cups"));
}

#[test]
fn reads_the_serving_column_of_a_us_table_with_a_container_column() {
    let text = "Serving size 1 cup (255g)
        Per serving Per container
        Calories 220 440
        Total Fat 5g 6% 10g 13%
        Total Carb. 35g 13% 70g 25%
        Protein 9g 18g";

    assert_eq!(read_amounts(text), (220.0, 9.0, 35.0, 5.0, None, None));
}

#[test]
fn reads_a_linear_us_label() {
    let text = "Nutrition Facts Serv. size: 1 bar (20g), Amount per serving: Calories 90,
        Total Fat 3g (4% DV), Sat. Fat 2g (10% DV), Total Carb. 14g (5% DV),
        Total Sugars 12g, Protein 1g.";

    assert_eq!(read_amounts(text), (90.0, 1.0, 14.0, 3.0, None, Some(12.0)));
}

#[test]
fn reads_a_horizontal_table_whose_calories_follow_the_nutrients() {
    let text = "Nutrition Facts Total Fat 2g 3% Total Carb. 20g 7%
        Serving size Sat. Fat 1g 5% Fiber 2g 7%
        1 roll (40g) Trans Fat 0g Total Sugars 3g
        Calories 110 Sodium 95mg 4% Protein 4g";

    assert_eq!(
        read_amounts(text),
        (110.0, 4.0, 20.0, 2.0, Some(2.0), Some(3.0))
    );
}

#[test]
fn ignores_calories_from_fat() {
    let text = US_TABLE.replace("Calories 240", "Calories 240 Calories from Fat 55");

    assert_eq!(read_amounts(&text), US_AMOUNTS);
}

#[test]
fn keeps_the_serving_basis_when_a_serving_weighs_100_g() {
    assert_eq!(
        read_basis(&US_TABLE.replace("60g", "100g")),
        Some(Basis::PerServing)
    );
}

#[test]
fn keeps_the_serving_basis_when_the_package_weighs_100_g() {
    assert_eq!(
        read_basis(&format!("Net Wt 100g\n{US_TABLE}")),
        Some(Basis::PerServing)
    );
}

#[test]
fn reads_a_bilingual_canadian_table() {
    let text = "Valeur nutritive
        pour 1 tasse (250 mL)
        Per 1 cup (250 mL)
        Calories 130 % valeur quotidienne*
        Lipides / Fat 5 g 7 %
        saturés / Saturated 3 g
        Glucides / Carbohydrate 12 g
        Fibres / Fibre 0 g 0 %
        Sucres / Sugars 12 g 12 %
        Protéines / Protein 9 g";

    assert_eq!(
        read_amounts(text),
        (130.0, 9.0, 12.0, 5.0, Some(0.0), Some(12.0))
    );
    assert_eq!(
        read_text(text).unwrap().serving_label.as_deref(),
        Some("1 cup")
    );
}

#[test]
fn reads_the_per_100_g_column_of_a_uk_table() {
    assert_eq!(read_amounts(UK_TABLE), UK_AMOUNTS);
}

#[test]
fn reads_the_serving_size_of_a_table_per_100_g() {
    let reading = read_text(UK_TABLE).unwrap();

    assert_eq!(reading.basis, Basis::Per100(BaseUnit::G));
    assert_eq!(
        reading.serving_size,
        Some(ServingSize {
            amount: 45.0,
            unit: BaseUnit::G
        })
    );
}

#[test]
fn reads_a_per_100_column_that_follows_the_serving_column() {
    let text = "Per serving Per 100mL
        Energy 650kJ 260kJ
        Protein 8.5g 3.4g
        Fat, total 8.3g 3.3g
        Carbohydrate 12.0g 4.8g";

    assert_eq!(read_amounts(text), (62.0, 3.4, 4.8, 3.3, None, None));
    assert_eq!(read_basis(text), Some(Basis::Per100(BaseUnit::Ml)));
}

#[test]
fn finds_the_per_100_column_from_the_serving_size_when_the_heading_wraps() {
    let text = "Serving size: 250 mL
        Quantity per 100mL
        per serving
        Energy 650kJ 260kJ
        Protein 8.5g 3.4g
        Fat 8.3g 3.3g
        Carbohydrate 12.0g 4.8g";

    assert_eq!(read_amounts(text), (62.0, 3.4, 4.8, 3.3, None, None));
}

#[test]
fn omits_a_value_whose_row_lost_a_column() {
    let text = UK_TABLE.replace("17.3g 7.8g", "7.8g");

    assert_eq!(
        read_amounts(&text),
        (375.0, 11.2, 64.5, 6.1, Some(8.4), None)
    );
}

#[test]
fn reads_units_printed_beside_the_names() {
    let text = "per 100 g
        Energy (kJ/kcal) 1580/375
        Fat (g) 6.1
        Carbohydrate (9) 69
        Protein (g) 9";

    assert_eq!(read_amounts(text), (375.0, 9.0, 69.0, 6.1, None, None));
}

#[test]
fn reads_european_languages_with_decimal_commas() {
    let languages = [
        "pour|Énergie|Matières grasses|dont acides gras saturés|Glucides|dont sucres|Fibres alimentaires|Protéines",
        "je|Brennwert|Fett|davon gesättigte Fettsäuren|Kohlenhydrate|davon Zucker|Ballaststoffe|Eiweiß",
        "por|Valor energético|Grasas|de las cuales saturadas|Hidratos de carbono|de los cuales azúcares|Fibra alimentaria|Proteínas",
        "per|Energia|Grassi|di cui acidi grassi saturi|Carboidrati|di cui zuccheri|Fibre|Proteine",
        "por|Energia|Lípidos|dos quais saturados|Hidratos de carbono|dos quais açúcares|Fibra|Proteínas",
        "per|Energie|Vetten|waarvan verzadigde vetzuren|Koolhydraten|waarvan suikers|Vezels|Eiwitten",
        "w|Wartość energetyczna|Tłuszcz|w tym kwasy nasycone|Węglowodany|w tym cukry|Błonnik|Białko",
        "per|Energi|Fett|varav mättat fett|Kolhydrat|varav sockerarter|Fiber|Protein",
    ];
    let values = [
        "100 g",
        "1.580 kJ / 375 kcal",
        "6,1 g",
        "1,2 g",
        "64,5 g",
        "17,3 g",
        "8,4 g",
        "11,2 g",
    ];
    for names in languages {
        let rows = names.split('|').zip(values);
        let text = rows
            .map(|(name, value)| format!("{name} {value}"))
            .join("\n");

        assert_eq!(read_amounts(&text), UK_AMOUNTS, "{names}");
    }
}

#[test]
fn reads_an_upper_bound_as_the_printed_number_and_a_trace_as_zero() {
    let text = "per 100 ml
        Energy 180 kJ / 42 kcal
        Fat <0.5 g
        Carbohydrate 10 g
        Protein trace";

    assert_eq!(read_amounts(text), (42.0, 0.0, 10.0, 0.5, None, None));
}

#[test]
fn repairs_g_read_as_9() {
    let text = US_TABLE.replace("41g", "419").replace("7g", "7 9");

    assert_eq!(read_amounts(&text), US_AMOUNTS);
}

#[test]
fn repairs_digits_read_as_letters() {
    let text = US_TABLE
        .replace("Fiber 5g", "FiberOg")
        .replace("11g", "llg");

    assert_eq!(
        read_amounts(&text),
        (240.0, 7.0, 41.0, 6.0, Some(0.0), Some(11.0))
    );
}

#[test]
fn repairs_a_fraction_bar_read_as_1() {
    let reading = read_text(&US_TABLE.replace("1 1/2 cups", "213 cup")).unwrap();

    assert_eq!(reading.serving_label.as_deref(), Some("2/3 cup"));
}

#[test]
fn matches_misspelled_names() {
    let text = US_TABLE
        .replace("Carbohydrate", "Carhohydrale")
        .replace("Protein", "Proteln");

    assert_eq!(read_amounts(&text), US_AMOUNTS);
}

#[test]
fn rejects_energy_that_contradicts_the_macronutrients() {
    assert_eq!(read_text(&US_TABLE.replace("Fat 6g", "Fat 16g")), None);
}

#[test]
fn rejects_a_table_without_protein() {
    assert_eq!(read_text(&US_TABLE.replace("Protein 7g", "")), None);
}

#[test]
fn rejects_a_european_table_whose_heading_shows_only_the_serving() {
    assert_eq!(read_text(&UK_TABLE.replace("Per 100g", "")), None);
}

#[test]
fn is_complete_after_the_last_nutrient() {
    assert!(create_parser(US_TABLE).is_complete());
}

#[test]
fn is_incomplete_while_fibre_can_still_follow() {
    assert!(!create_parser(&US_TABLE.replace("Dietary Fiber 5g", "")).is_complete());
}
