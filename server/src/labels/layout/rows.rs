//! Groups segments into the rows of a table.

use itertools::Itertools;

use super::glyphs::InkLayer;
use super::segment::{Segment, SlopeField, get_quantile};

/// Bounds the work on a photo of a texture or of a full page of text.
const MAX_SEGMENT_COUNT: usize = 1500;
const MAX_ROW_COUNT: usize = 100;
/// The calories on a US label are about twice as tall as their name.
const MAX_HEIGHT_RATIO: f32 = 2.3;
/// In cap heights, between one segment's extended baseline and the next one's.
const MAX_BASELINE_OFFSET: f32 = 0.8;

/// Returns the rows of text from top to bottom, each with its segments from left to right.
pub fn find_rows(layers: &[InkLayer; 2]) -> Vec<Vec<Segment<'_>>> {
    let mut candidates = layers.each_ref().map(find_segments);
    candidates.sort_by_cached_key(|(segments, _)| {
        let words = segments.iter().filter(|segment| is_clean_text(segment));
        words.map(|word| word.get_width() as u32).sum::<u32>()
    });
    let [(minor_segments, _), (major_segments, slope_field)] = candidates;

    // The minor polarity contributes only unmistakable text, such as a heading on a dark bar.
    let word_heights = major_segments
        .iter()
        .filter(|segment| is_clean_text(segment))
        .map(|word| word.cap_height);
    let typical_height = get_quantile(word_heights, 0.5);
    let segments = major_segments
        .into_iter()
        .chain(minor_segments.into_iter().filter(is_clean_text))
        .filter(|segment| (0.5..4.0).contains(&(segment.cap_height / typical_height)));
    let rows = link_segments(remove_overlapping_segments(segments), &slope_field)
        .into_iter()
        .filter(|row| row.iter().any(is_word))
        .k_largest_by_key(MAX_ROW_COUNT, |row| {
            row.iter().map(|segment| segment.glyph_count).max()
        })
        .collect_vec();

    sort_rows(rows, &slope_field)
}

/// Extends each row's longest segment to a common x, since tilted rows start at different ones.
fn sort_rows<'a>(rows: Vec<Vec<Segment<'a>>>, slope_field: &SlopeField) -> Vec<Vec<Segment<'a>>> {
    let get_start = |row: &[Segment]| {
        let longest = row.iter().max_by_key(|segment| segment.glyph_count)?;
        Some((longest.left, longest.get_baseline_y(longest.left)))
    };
    let reference_x = get_quantile(rows.iter().filter_map(|row| Some(get_start(row)?.0)), 0.3);
    let get_row_y = |row: &[Segment]| {
        get_start(row).map(|(x, y)| (y + slope_field.get_slope((x, y)) * (reference_x - x)) as i32)
    };
    rows.into_iter()
        .sorted_by_cached_key(|row| get_row_y(row))
        .collect()
}

/// Returns the segments in descending order of glyph count.
fn find_segments(layer: &InkLayer) -> (Vec<Segment<'_>>, SlopeField) {
    let chains = layer
        .chain_glyphs()
        .into_iter()
        .k_largest_by_key(MAX_SEGMENT_COUNT, Vec::len)
        .collect_vec();
    let slope_field = SlopeField::new(&chains);
    let segments = chains
        .iter()
        .map(|chain| Segment::new(layer, chain, &slope_field))
        .filter(|segment| segment.get_width() >= 0.25 * segment.cap_height)
        .filter(|segment| 5 * segment.aligned_glyph_count >= 2 * segment.glyph_count)
        .collect();
    (segments, slope_field)
}

fn is_word(segment: &Segment) -> bool {
    segment.glyph_count >= 3 && segment.get_width() >= 1.3 * segment.cap_height
}

fn is_clean_text(segment: &Segment) -> bool {
    segment.aligned_glyph_count >= 4
        && 5 * segment.aligned_glyph_count >= 3 * segment.glyph_count
        && has_blank_margins(segment)
}

/// In the layer of the wrong polarity, the spaces between letters form segments too. Unlike text,
/// those have ink directly above and below them. Two distances are tried, since a rule or the
/// next row can be at one of them.
fn has_blank_margins(segment: &Segment) -> bool {
    const SAMPLE_COUNT: u16 = 16;
    let samples = (0..SAMPLE_COUNT).flat_map(|index| {
        let x = segment.left + segment.get_width() * f32::from(index) / f32::from(SAMPLE_COUNT);
        [-1.0, 1.0].map(|direction| {
            let [near, far] = [0.62, 0.8].map(|distance| {
                let y =
                    segment.get_baseline_y(x) + (direction * distance - 0.5) * segment.cap_height;
                let pixel = segment.layer.ink.get_pixel_checked(x as u32, y as u32);
                pixel.map_or(0, |pixel| pixel[0])
            });
            f32::from(near.min(far))
        })
    });
    get_quantile(samples, 0.7) < 60.0
}

/// Keeps the largest of overlapping segments; the others are its punctuation or its counters.
fn remove_overlapping_segments<'a>(
    segments: impl Iterator<Item = Segment<'a>>,
) -> Vec<Segment<'a>> {
    let mut retained: Vec<Segment> = Vec::new();
    for segment in segments {
        let center = segment.get_center();
        if !retained.iter().any(|larger| larger.contains_point(center)) {
            retained.push(segment);
        }
    }
    retained
}

fn link_segments<'a>(
    mut segments: Vec<Segment<'a>>,
    slope_field: &SlopeField,
) -> Vec<Vec<Segment<'a>>> {
    segments.sort_by(|a, b| a.left.total_cmp(&b.left));
    let slopes = segments
        .iter()
        .map(|segment| slope_field.get_slope(segment.get_center()))
        .collect_vec();
    let links = (0..segments.len())
        .array_combinations()
        .filter_map(|[left, right]| {
            let slope = (slopes[left] + slopes[right]) / 2.0;
            Some((
                get_link_cost(&segments[left], &segments[right], slope)?,
                left,
                right,
            ))
        })
        .sorted_by(|a, b| a.0.total_cmp(&b.0));

    let mut predecessors = vec![None; segments.len()];
    let mut has_successor = vec![false; segments.len()];
    for (_, left, right) in links {
        if !has_successor[left] && predecessors[right].is_none() {
            has_successor[left] = true;
            predecessors[right] = Some(left);
        }
    }

    let mut rows: Vec<Vec<Segment>> = Vec::new();
    let mut row_indices = Vec::new();
    for (segment, predecessor) in segments.into_iter().zip(predecessors) {
        let row_index = predecessor.map_or(rows.len(), |index| row_indices[index]);
        if row_index == rows.len() {
            rows.push(Vec::new());
        }
        rows[row_index].push(segment);
        row_indices.push(row_index);
    }
    rows
}

fn get_link_cost(left: &Segment, right: &Segment, slope: f32) -> Option<f32> {
    let shorter = left.cap_height.min(right.cap_height);
    let taller = left.cap_height.max(right.cap_height);
    let gap = right.left - left.right;
    if gap < -0.5 * shorter || taller > MAX_HEIGHT_RATIO * shorter {
        return None;
    }
    let expected_y = left.get_baseline_y(left.right) + slope * gap;
    let offset = (right.get_baseline_y(right.left) - expected_y).abs();
    (offset <= MAX_BASELINE_OFFSET * taller).then_some(gap + 8.0 * offset)
}
