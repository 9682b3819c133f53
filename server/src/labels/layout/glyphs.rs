//! Finds connected shapes of ink and chains them into runs of text.

use image::{GrayImage, Luma};
use imageproc::definitions::Image;
use imageproc::region_labelling::{Connectivity, connected_components};
use itertools::Itertools;

use super::ink::{create_glyph_mask, measure_ink};

const MIN_GLYPH_HEIGHT: f32 = 7.0;
/// Blurred letters merge, so one shape can be a whole word.
const MAX_ASPECT_RATIO: f32 = 7.0;
/// In glyph heights. It spans a space between words but not one between columns.
const MAX_GAP: f32 = 1.3;

/// The bounding box of a connected shape.
#[derive(Clone, Copy)]
pub struct Glyph {
    pub left: f32,
    pub top: f32,
    pub right: f32,
    pub bottom: f32,
}

impl Glyph {
    const EMPTY: Self = Self {
        left: f32::INFINITY,
        top: f32::INFINITY,
        right: 0.0,
        bottom: 0.0,
    };

    pub fn get_height(&self) -> f32 {
        self.bottom - self.top
    }

    pub fn get_center(&self) -> (f32, f32) {
        (
            (self.left + self.right) / 2.0,
            (self.top + self.bottom) / 2.0,
        )
    }

    fn has_text_shape(&self) -> bool {
        self.get_height() >= MIN_GLYPH_HEIGHT
            && self.right - self.left <= MAX_ASPECT_RATIO * self.get_height()
    }

    /// Returns how badly `next` continues this glyph's text, or `None` when it cannot.
    fn get_link_cost(&self, next: &Self) -> Option<f32> {
        let shorter = self.get_height().min(next.get_height());
        let taller = self.get_height().max(next.get_height());
        let overlap = self.bottom.min(next.bottom) - self.top.max(next.top);
        let gap = next.left - self.right;
        (taller <= 2.0 * shorter && overlap >= 0.5 * shorter && gap <= MAX_GAP * taller)
            .then_some(gap.max(0.0) + 2.0 * (taller - overlap))
    }
}

/// The print that is darker than its background in one photo.
pub struct InkLayer {
    pub ink: GrayImage,
    /// Each pixel's index in `glyphs`; 0 is the background.
    pub glyph_indices: Image<Luma<u32>>,
    pub glyphs: Vec<Glyph>,
}

impl InkLayer {
    pub fn new(photo: &GrayImage, threshold: u8) -> Self {
        let ink = measure_ink(photo);
        let mask = create_glyph_mask(&ink, threshold);
        let glyph_indices = connected_components(&mask, Connectivity::Eight, Luma([0]));
        let max_index = glyph_indices.iter().copied().max().unwrap_or(0);
        let mut glyphs = vec![Glyph::EMPTY; max_index as usize + 1];
        for (y, row) in glyph_indices.chunks(photo.width() as usize).enumerate() {
            for (x, index) in row.iter().enumerate().filter(|(_, index)| **index != 0) {
                let glyph = &mut glyphs[*index as usize];
                glyph.left = glyph.left.min(x as f32);
                glyph.top = glyph.top.min(y as f32);
                glyph.right = glyph.right.max(x as f32 + 1.0);
                glyph.bottom = y as f32 + 1.0;
            }
        }
        Self {
            ink,
            glyph_indices,
            glyphs,
        }
    }

    /// Returns non-empty runs of neighbouring glyphs, each from left to right.
    pub fn chain_glyphs(&self) -> Vec<Vec<Glyph>> {
        let glyphs = self
            .glyphs
            .iter()
            .filter(|glyph| glyph.has_text_shape())
            .sorted_by(|a, b| a.left.total_cmp(&b.left));
        let get_last = |chain: &[Glyph]| chain[chain.len() - 1];
        let mut open_chains: Vec<Vec<Glyph>> = Vec::new();
        let mut chains = Vec::new();
        for glyph in glyphs {
            chains.extend(open_chains.extract_if(.., |chain| {
                let last = get_last(chain);
                glyph.left - last.right > 2.0 * MAX_GAP * last.get_height()
            }));
            let best_chain = open_chains
                .iter_mut()
                .filter_map(|chain| Some((get_last(chain).get_link_cost(glyph)?, chain)))
                .min_by(|a, b| a.0.total_cmp(&b.0));
            match best_chain {
                Some((_, chain)) => chain.push(*glyph),
                None => open_chains.push(vec![*glyph]),
            }
        }
        chains.extend(open_chains);
        chains
    }
}
