use sqlx::PgPool;

use crate::client::{Subscriber, create_blank_png};

#[sqlx::test]
async fn rejects_a_photo_over_8_mb(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;

    for byte_count in [8 * 1024 * 1024 + 1, 20 * 1024 * 1024] {
        let response = subscriber.send_photo("meal", &vec![0; byte_count]).await;

        assert_eq!(response.status, 413);
        assert_eq!(response.body["message"], "photo must be at most 8 MB");
    }
}

#[sqlx::test]
async fn rejects_a_photo_over_40_megapixels_from_its_header(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;
    let png_header = &create_blank_png(8000, 5001)[..200];

    let response = subscriber.send_photo("label", png_header).await;

    assert_eq!(
        response.body["message"],
        "photo must have at most 40 megapixels, got 8000x5001"
    );
}

#[sqlx::test]
async fn rejects_a_file_that_is_no_complete_image(pool: PgPool) {
    let subscriber = Subscriber::new(&pool, &[]).await;
    let png = create_blank_png(400, 400);

    for file in [b"%PDF-1.7".as_slice(), b"", &png[..png.len() / 2]] {
        let response = subscriber.send_photo("label", file).await;

        assert_eq!(
            response.body["message"],
            "photo is not a valid JPEG, PNG or WebP image"
        );
    }
}

#[sqlx::test]
async fn rejects_a_photo_scan_without_a_photo(pool: PgPool) {
    let response = Subscriber::new(&pool, &[])
        .await
        .send_form(&[("kind", b"meal")])
        .await;

    assert_eq!(
        response.body["message"],
        "photo is required when kind is meal or label"
    );
}

#[sqlx::test]
async fn rejects_an_unknown_kind(pool: PgPool) {
    let response = Subscriber::new(&pool, &[])
        .await
        .send_form(&[("kind", b"video")])
        .await;

    assert_eq!(
        response.body["message"],
        "kind must be meal, label or describe"
    );
}
