//! A small catalog, and an assertion on what descriptions resolve to in it.

use itertools::Itertools;
use platenote_server::ai::resolve_description;
use sqlx::PgPool;

use crate::support::import_csv_rows;

const CATALOG_ROWS: &str = r#"1,Banana,,,g,90,1,23,0.3,2.6,12,1 medium=120|1 large=140
2,"Egg, boiled",,,g,150,12,1,11,0,1,1 egg=50
3,"Egg, scrambled",,,g,150,10,2,11,0,1,1 egg=60
4,"Toast, white",,,g,290,9,54,4,3,6,1 slice=25
5,Jam,,,g,280,0,69,0,1,48,1 tbsp=20
6,Macaroni and cheese,,,g,200,8,22,9,1,2,1 cup=220
7,"Cheese, cheddar",,,g,400,23,3,33,0,0,1 slice=28
8,"Coffee, black",,,ml,1,0,0,0,0,0,1 cup=240
9,Sugar,,,g,390,0,100,0,0,100,1 tsp=4
10,"Rice, cooked",,,g,130,3,28,0,0,0,1 cup=160
11,Milk,,,ml,60,3,5,3,0,5,1 cup=240
12,Peanut butter,,,g,600,22,22,51,5,10,2 tbsp=32
13,"Soup, tomato",,,g,40,1,8,1,1,5,1 cup=245
14,Pistachios,,,g,560,20,27,45,10,8,1 handful=28
15,"Cream, half and half",,,g,130,3,4,12,0,4,1 tbsp=15
16,Banana,Example,,g,500,2,58,30,7,35,1 bag=30
18,"Rice, dry",,,g,360,7,80,1,1,0,1 cup=185
19,"Pancakes",,,g,230,6,28,10,1,6,1 pancake=40
20,"Fish, salmon",,,g,200,22,0,12,0,0,1 fillet=150
21,Potato chips,,,g,530,6,53,34,3,0,1 bag=28
22,French fries,,,g,225,3,30,11,3,0,1 serving=110
23,"Fish, fried",,,g,270,16,12,17,0,0,1 fillet=140
24,Latte,,,ml,43,3,4,2,0,4,1 cup=360
25,"Latte, with non-dairy milk",,,ml,28,1,4,1,0,3,1 cup=360
17,Choco spread,Example,,g,540,6,57,31,3,56,1 serving=15"#;

/// Each case is a description and its expected result, with `?` before unmatched text.
pub async fn assert_resolutions(pool: &PgPool, cases: &[(&str, &str)]) {
    import_csv_rows(pool, CATALOG_ROWS).await;
    let mut mismatches = Vec::new();
    for (text, expected) in cases {
        let mentions = resolve_description(pool, text).await.unwrap();
        let items = mentions
            .iter()
            .flat_map(|mention| &mention.items)
            .map(|item| {
                let base_amount = item.qty * item.base_amount_per_unit.unwrap();
                format!("{} {base_amount:.0}", item.name)
            });
        let unmatched = mentions.iter().flat_map(|mention| &mention.unmatched_text);
        let actual = items
            .chain(unmatched.map(|text| format!("?{text}")))
            .join("; ");
        if actual != *expected {
            mismatches.push(format!("{text:?}: expected {expected:?}, got {actual:?}"));
        }
    }
    assert!(mismatches.is_empty(), "{}", mismatches.join("\n"));
}
