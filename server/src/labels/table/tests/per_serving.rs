use super::*;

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
fn rejects_a_table_without_protein() {
    assert_eq!(read_text(&US_TABLE.replace("Protein 7g", "")), None);
}
