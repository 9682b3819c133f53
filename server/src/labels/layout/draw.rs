//! Draws a segment of text straight, at one size and black on white.

use image::{GrayImage, Luma};
use itertools::Itertools;

use super::segment::{Segment, get_quantile};

/// In pixels. Tesseract's recognizer is most accurate near this size.
const CAP_HEIGHT: usize = 28;
const BASELINE_Y: usize = CAP_HEIGHT * 14 / 10;
const LINE_HEIGHT: usize = CAP_HEIGHT * 19 / 10;
/// Tesseract tends to join a value to its name, so spaces are widened up to this width.
const WORD_GAP: usize = CAP_HEIGHT * 8 / 10;
const MAX_LINE_WIDTH: usize = 3000;
/// Darkens thin strokes and decimal points, which blur makes fainter than bold print.
const INK_GAIN: f32 = 1.25;

/// The ink in one pixel column of a line.
type Column = [u8; LINE_HEIGHT];
const BLANK_COLUMN: Column = [0; LINE_HEIGHT];

pub fn draw_segment(segment: &Segment, horizontal_stretch: f32) -> GrayImage {
    let margin = vec![BLANK_COLUMN; WORD_GAP];
    let text = widen_word_gaps(&sample_columns(segment, horizontal_stretch));
    let columns = [margin.clone(), text, margin].concat();
    GrayImage::from_fn(columns.len() as u32, LINE_HEIGHT as u32, |x, y| {
        Luma([255 - columns[x as usize][y as usize]])
    })
}

fn sample_columns(segment: &Segment, horizontal_stretch: f32) -> Vec<Column> {
    let is_member = (segment.layer.glyphs.iter())
        .map(|glyph| {
            segment.contains_point(glyph.get_center())
                && glyph.get_height() < 2.0 * segment.cap_height
        })
        .collect_vec();
    let step_y = segment.cap_height / CAP_HEIGHT as f32;
    let step_x = step_y / horizontal_stretch;
    let margin = 0.6 * segment.cap_height;
    let column_count = ((segment.get_width() + 2.0 * margin) / step_x) as usize;
    (0..column_count.min(MAX_LINE_WIDTH))
        .map(|index| {
            let baseline_x = segment.left - margin + index as f32 * step_x;
            let baseline_y = segment.get_baseline_y(baseline_x);
            std::array::from_fn(|y| {
                let offset = (y as f32 - BASELINE_Y as f32) * step_y;
                let x = baseline_x - offset * segment.slope;
                sample_ink(segment, &is_member, x, baseline_y + offset).unwrap_or(0)
            })
        })
        .collect()
}

/// Widens the spaces between words, enlarges decimal points and trims both ends.
fn widen_word_gaps(columns: &[Column]) -> Vec<Column> {
    let is_blank = |column: &Column| column.iter().all(|ink| *ink < 128);
    let mut runs = columns
        .chunk_by(|a, b| is_blank(a) == is_blank(b))
        .collect_vec();
    runs.pop_if(|run| is_blank(&run[0]));
    if runs.first().is_some_and(|run| is_blank(&run[0])) {
        runs.remove(0);
    }
    let gap_widths = runs
        .iter()
        .filter(|run| is_blank(&run[0]))
        .map(|run| run.len() as f32);
    let letter_gap = get_quantile(gap_widths, 0.4).min(0.15 * CAP_HEIGHT as f32);
    let min_word_gap = (letter_gap + 0.2 * CAP_HEIGHT as f32) as usize;
    let mut result = Vec::new();
    for (index, run) in runs.iter().enumerate() {
        if is_dot(run) && index > 0 && index + 1 < runs.len() {
            result.extend(draw_dot());
            continue;
        }
        let (left, right) = run.split_at(run.len() / 2);
        result.extend(left);
        if is_blank(&run[0]) && !is_dot(runs[index - 1]) && !is_dot(runs[index + 1]) {
            // The digit 1 is narrow but takes the same room as other digits.
            let bearing = if runs[index - 1].len() < CAP_HEIGHT * 45 / 100 {
                3
            } else {
                0
            };
            let excess = (run.len() + 1).saturating_sub(min_word_gap + bearing);
            let extra_width = (3 * excess).min(WORD_GAP.saturating_sub(run.len()));
            result.extend(vec![BLANK_COLUMN; extra_width]);
        }
        result.extend(right);
    }
    result
}

/// Detects a decimal point or comma: a narrow mark that touches the baseline and stays low.
fn is_dot(run: &[Column]) -> bool {
    let has_ink = |rows: std::ops::Range<usize>| {
        run.iter()
            .any(|column| column[rows.clone()].iter().any(|ink| *ink >= 128))
    };
    run.len() <= CAP_HEIGHT / 3
        && has_ink(BASELINE_Y - 4..BASELINE_Y)
        && !has_ink(0..BASELINE_Y - CAP_HEIGHT / 3)
}

/// Tesseract overlooks small decimal points, which would multiply a value by ten.
fn draw_dot() -> Vec<Column> {
    let size = CAP_HEIGHT * 22 / 100;
    let mut column = BLANK_COLUMN;
    column[BASELINE_Y - size..BASELINE_Y].fill(255);
    [
        vec![BLANK_COLUMN; 2],
        vec![column; size],
        vec![BLANK_COLUMN; 2],
    ]
    .concat()
}

/// Interpolates bilinearly. Returns `None` away from the segment's own glyphs, which erases rules
/// and the descenders of the row above.
fn sample_ink(segment: &Segment, is_member: &[bool], x: f32, y: f32) -> Option<u8> {
    let (ink, glyph_indices) = (&segment.layer.ink, segment.layer.glyph_indices.as_raw());
    let (column, row, width) = (x as usize, y as usize, ink.width() as usize);
    if x < 0.0 || y < 0.0 || column + 1 >= width || row + 1 >= ink.height() as usize {
        return None;
    }
    let corners = [0, 1, width, width + 1].map(|offset| row * width + column + offset);
    if !corners
        .iter()
        .any(|index| is_member[glyph_indices[*index] as usize])
    {
        return None;
    }
    let [top_left, top_right, bottom_left, bottom_right] =
        corners.map(|index| f32::from(ink.as_raw()[index]));
    let top = top_left + (top_right - top_left) * x.fract();
    let bottom = bottom_left + (bottom_right - bottom_left) * x.fract();
    Some(((top + (bottom - top) * y.fract()) * INK_GAIN) as u8)
}
