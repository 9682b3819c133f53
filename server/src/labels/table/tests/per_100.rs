use super::*;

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
fn rejects_a_european_table_whose_heading_shows_only_the_serving() {
    assert_eq!(read_text(&UK_TABLE.replace("Per 100g", "")), None);
}
