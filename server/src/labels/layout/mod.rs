//! Turns a photo into one straightened image per run of text.
//!
//! Tesseract's own layout analysis expects a flat scan. On packaging it loses rows to curvature,
//! perspective and table rules, and spends most of its time on artwork.

mod draw;
mod glyphs;
mod ink;
mod rows;
mod segment;

use image::imageops::FilterType;
use image::metadata::Orientation;
use image::{DynamicImage, GrayImage};
use imageproc::geometric_transformations::{Border, Interpolation, rotate_about_center_no_crop};

use self::draw::draw_segment;
use self::glyphs::InkLayer;
use self::rows::find_rows;
use self::segment::{Segment, get_quantile};

/// Text that is tilted more than this, about 7 degrees, is levelled and analysed again.
const MAX_SLOPE: f32 = 0.12;

/// Text that spans less than this fraction of the photo is enlarged and analysed again.
const MIN_FRAME_FRACTION: f32 = 0.65;

/// The parameters of one OCR pass.
#[derive(Clone, Copy)]
pub struct PassSettings {
    /// The photo is resized to this many pixels on its long side.
    pub long_side: u32,
    /// From 0 to 255. A low value keeps faint strokes; a high one separates blurred letters.
    pub ink_threshold: u8,
    /// Text is stretched to this width per glyph, in cap heights, which widens condensed type.
    pub pitch: f32,
}

/// Returns the input of `extract_lines`. Resizing it once keeps each pass fast on a large photo.
pub fn convert_to_grayscale(photo: &DynamicImage) -> DynamicImage {
    const MAX_SIDE: u32 = 2400;
    let gray = DynamicImage::from(photo.to_luma8());
    if gray.width().max(gray.height()) > MAX_SIDE {
        gray.thumbnail(MAX_SIDE, MAX_SIDE)
    } else {
        gray
    }
}

/// Returns the lines from top to bottom, each as the images of its cells from left to right.
pub fn extract_lines(
    photo: &DynamicImage,
    orientation: Orientation,
    settings: PassSettings,
) -> Vec<Vec<GrayImage>> {
    let resize = |image: &DynamicImage| {
        image
            .resize(
                settings.long_side,
                settings.long_side,
                FilterType::CatmullRom,
            )
            .into_luma8()
    };
    let mut photo = photo.clone();
    photo.apply_orientation(orientation);
    let scale = photo.width().max(photo.height()) as f32 / settings.long_side as f32;
    let layers = create_layers(resize(&photo), settings);
    let rows = find_rows(&layers);
    let frame = TextFrame::new(&rows);
    let is_tilted = frame.slope.abs() > MAX_SLOPE;
    let is_small = frame.width.max(frame.height) < MIN_FRAME_FRACTION * settings.long_side as f32;
    if frame.width <= 0.0 || !(is_tilted || is_small) {
        return draw_lines(&rows, settings);
    }

    let [left, top, width, height] = [frame.left, frame.top, frame.width, frame.height]
        .map(|length| (length * scale).ceil() as u32);
    let mut cropped_photo = resize(&photo.crop_imm(left, top, width, height));
    if is_tilted {
        cropped_photo = rotate_about_center_no_crop(
            &cropped_photo,
            -frame.slope.atan(),
            Interpolation::Bilinear,
            Border::Replicate,
        );
    }
    draw_lines(
        &find_rows(&create_layers(cropped_photo, settings)),
        settings,
    )
}

/// Returns the dark print on a light background and the light print on a dark one.
fn create_layers(mut photo: GrayImage, settings: PassSettings) -> [InkLayer; 2] {
    let dark_print = InkLayer::new(&photo, settings.ink_threshold);
    image::imageops::invert(&mut photo);
    [dark_print, InkLayer::new(&photo, settings.ink_threshold)]
}

fn draw_lines(rows: &[Vec<Segment>], settings: PassSettings) -> Vec<Vec<GrayImage>> {
    let pitches = rows
        .iter()
        .flatten()
        .filter(|segment| segment.is_phrase())
        .map(|phrase| phrase.get_width() / phrase.glyph_count as f32 / phrase.cap_height);
    let horizontal_stretch = (settings.pitch / get_quantile(pitches, 0.4)).clamp(0.8, 1.8);
    rows.iter()
        .map(|row| {
            row.iter()
                .map(|segment| draw_segment(segment, horizontal_stretch))
                .collect()
        })
        .collect()
}

/// The region of a photo that holds its text, with a margin.
struct TextFrame {
    left: f32,
    top: f32,
    width: f32,
    height: f32,
    slope: f32,
}

impl TextFrame {
    fn new(rows: &[Vec<Segment>]) -> Self {
        let phrases = || rows.iter().flatten().filter(|segment| segment.is_phrase());
        let segments = || {
            rows.iter()
                .filter(|row| row.iter().any(Segment::is_phrase))
                .flatten()
        };
        let xs = || segments().flat_map(|segment| [segment.left, segment.right]);
        let ys = || segments().map(|segment| segment.get_center().1);
        let margin = 5.0 * get_quantile(phrases().map(|phrase| phrase.cap_height), 0.5);
        let left = (get_quantile(xs(), 0.02) - margin).max(0.0);
        let top = (get_quantile(ys(), 0.0) - margin).max(0.0);
        Self {
            left,
            top,
            width: get_quantile(xs(), 0.98) + margin - left,
            height: get_quantile(ys(), 0.99) + margin - top,
            slope: get_quantile(phrases().map(|phrase| phrase.slope), 0.5),
        }
    }
}
