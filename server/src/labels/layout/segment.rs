//! Fits a baseline, which may be tilted or curved, to each run of glyphs.

use itertools::Itertools;

use super::glyphs::{Glyph, InkLayer};

/// Fewer glyphs than this give no reliable slope.
const MIN_SLOPE_GLYPH_COUNT: usize = 6;
/// Each point of a baseline is fitted to this many neighbouring glyphs.
const BASELINE_WINDOW_SIZE: usize = 11;

/// A run of text without a wide gap, such as one cell of a table.
pub struct Segment<'a> {
    pub layer: &'a InkLayer,
    pub left: f32,
    pub right: f32,
    pub slope: f32,
    /// Height of capitals and digits above the baseline.
    pub cap_height: f32,
    pub glyph_count: usize,
    /// How many glyphs stand on the baseline, as most do in text and few do in artwork.
    pub aligned_glyph_count: usize,
    /// At least two points, from left to right.
    baseline: Vec<(f32, f32)>,
}

impl<'a> Segment<'a> {
    pub fn new(layer: &'a InkLayer, glyphs: &[Glyph], slope_field: &SlopeField) -> Self {
        let left = glyphs[0].left;
        let right = glyphs.iter().map(|glyph| glyph.right).fold(left, f32::max);
        let slope =
            fit_slope(glyphs).unwrap_or_else(|| slope_field.get_slope(glyphs[0].get_center()));
        let interval_count = glyphs.len().div_ceil(6);
        let baseline = (0..=interval_count)
            .map(|index| left + (right - left) * index as f32 / interval_count as f32)
            .map(|x| (x, fit_baseline_y(glyphs, x, slope)))
            .collect();
        let mut segment = Self {
            layer,
            left,
            right,
            slope,
            cap_height: 0.0,
            glyph_count: glyphs.len(),
            aligned_glyph_count: 0,
            baseline,
        };
        let heights = glyphs
            .iter()
            .map(|glyph| segment.get_baseline_y(glyph.get_center().0) - glyph.top);
        segment.cap_height = get_quantile(heights, 0.85).max(1.0);
        segment.aligned_glyph_count = glyphs
            .iter()
            .filter(|glyph| {
                let offset = segment.get_baseline_y(glyph.get_center().0) - glyph.bottom;
                offset.abs() <= (0.1 * segment.cap_height).max(1.5)
            })
            .count();
        segment
    }

    /// Returns whether the segment is long enough to measure the text's slope and proportions.
    pub fn is_phrase(&self) -> bool {
        self.aligned_glyph_count >= MIN_SLOPE_GLYPH_COUNT
    }

    pub fn get_width(&self) -> f32 {
        self.right - self.left
    }

    /// Extrapolates when `x` is outside the segment.
    pub fn get_baseline_y(&self, x: f32) -> f32 {
        let index = self
            .baseline
            .partition_point(|point| point.0 < x)
            .clamp(1, self.baseline.len() - 1);
        let ((x0, y0), (x1, y1)) = (self.baseline[index - 1], self.baseline[index]);
        y0 + (y1 - y0) * (x - x0) / (x1 - x0)
    }

    pub fn get_center(&self) -> (f32, f32) {
        let x = (self.left + self.right) / 2.0;
        (x, self.get_baseline_y(x) - self.cap_height / 2.0)
    }

    /// Includes the positions of punctuation and accents.
    pub fn contains_point(&self, (x, y): (f32, f32)) -> bool {
        let margin = 0.3 * self.cap_height;
        (self.left - margin..self.right + margin).contains(&x)
            && (-margin..self.cap_height + margin / 2.0).contains(&(self.get_baseline_y(x) - y))
    }
}

/// The direction of text across the photo, which varies with perspective and curvature.
pub struct SlopeField(Vec<((f32, f32), f32)>);

impl SlopeField {
    pub fn new(chains: &[Vec<Glyph>]) -> Self {
        let samples = chains
            .iter()
            .flat_map(|chain| chain.chunks(BASELINE_WINDOW_SIZE))
            .filter_map(|glyphs| Some((glyphs[glyphs.len() / 2].get_center(), fit_slope(glyphs)?)));
        Self(samples.collect())
    }

    /// Returns the median of the nearest samples.
    pub fn get_slope(&self, (x, y): (f32, f32)) -> f32 {
        let nearest = self
            .0
            .iter()
            .map(|((sample_x, sample_y), slope)| ((sample_x - x).hypot(sample_y - y), *slope))
            .k_smallest_by(5, |a, b| a.0.total_cmp(&b.0));
        get_quantile(nearest.map(|(_, slope)| slope), 0.5)
    }
}

/// The Theil-Sen estimator, which ignores descenders as outliers.
fn fit_slope(glyphs: &[Glyph]) -> Option<f32> {
    if glyphs.len() < MIN_SLOPE_GLYPH_COUNT {
        return None;
    }
    let slopes = glyphs.iter().enumerate().flat_map(|(index, a)| {
        let partners = glyphs.iter().skip(index + 2).take(2 * BASELINE_WINDOW_SIZE);
        partners.map(|b| (b.bottom - a.bottom) / (b.get_center().0 - a.get_center().0).max(1.0))
    });
    Some(get_quantile(slopes, 0.5))
}

fn fit_baseline_y(glyphs: &[Glyph], x: f32, default_slope: f32) -> f32 {
    let window_size = BASELINE_WINDOW_SIZE.min(glyphs.len());
    let start = glyphs
        .partition_point(|glyph| glyph.left < x)
        .saturating_sub(window_size / 2)
        .min(glyphs.len() - window_size);
    let window = &glyphs[start..start + window_size];
    let slope = fit_slope(window).unwrap_or(default_slope);
    let intercepts = window
        .iter()
        .map(|glyph| glyph.bottom + slope * (x - glyph.get_center().0));
    // Below the median, so that the baseline of `3 g` is that of the digit.
    get_quantile(intercepts, 0.4)
}

/// Returns 0 when `values` is empty.
pub fn get_quantile(values: impl Iterator<Item = f32>, quantile: f32) -> f32 {
    let sorted = values.sorted_by(f32::total_cmp).collect_vec();
    let index = (sorted.len() as f32 * quantile) as usize;
    sorted.get(index).copied().unwrap_or(0.0)
}
