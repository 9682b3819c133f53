use super::*;

#[test]
fn omits_a_value_whose_row_lost_a_column() {
    let text = UK_TABLE.replace("17.3g 7.8g", "7.8g");

    assert_eq!(
        read_amounts(&text),
        (375.0, 11.2, 64.5, 6.1, Some(8.4), None)
    );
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
