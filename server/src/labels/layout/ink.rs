//! Separates print from its background and removes the rules of a table.

use image::imageops::{rotate90, rotate270};
use image::{GrayImage, Luma};
use imageproc::morphology::{Mask, grayscale_close, grayscale_dilate};
use imageproc::stats::percentile;

/// Lighting is estimated on a grid with this many blocks along the photo's long side.
const GRID_BLOCK_COUNT: u32 = 200;

const MIN_CONTRAST: u8 = 40;
/// A rule spans at least this fraction of the photo's long side; a glyph never does.
const MIN_RULE_FRACTION: f32 = 0.125;
/// A rule may rise or fall by one pixel in this many.
const RULE_STEP_LENGTH: usize = 3;

/// Returns how much darker than its surroundings each pixel is: 0 for background and 255 for the
/// darkest print nearby, whatever the shadows and colours.
pub fn measure_ink(photo: &GrayImage) -> GrayImage {
    let (width, height) = photo.dimensions();
    let block_size = width.max(height).div_ceil(GRID_BLOCK_COUNT);
    let background = grayscale_close(&compute_block_maxima(photo, block_size), &Mask::square(3));
    let darkness = combine_with_blocks(photo, &background, block_size, |pixel, background| {
        background.saturating_sub(pixel)
    });
    let contrast = grayscale_dilate(
        &compute_block_maxima(&darkness, block_size),
        &Mask::square(2),
    );
    // Anything much fainter than the strongest print is paper texture or sensor noise.
    let min_contrast = (percentile(&contrast, 95) / 2).max(MIN_CONTRAST);
    combine_with_blocks(&darkness, &contrast, block_size, |darkness, contrast| {
        (f32::from(darkness) * 255.0 / f32::from(contrast.max(min_contrast))) as u8
    })
}

fn compute_block_maxima(image: &GrayImage, block_size: u32) -> GrayImage {
    let (width, height) = image.dimensions();
    let mut maxima = GrayImage::new(width.div_ceil(block_size), height.div_ceil(block_size));
    for (y, row) in (0..).zip(image.as_raw().chunks(width as usize)) {
        for (x, block) in (0..).zip(row.chunks(block_size as usize)) {
            let Luma([maximum]) = &mut maxima[(x, y / block_size)];
            *maximum = block.iter().copied().fold(*maximum, u8::max);
        }
    }
    maxima
}

fn combine_with_blocks(
    image: &GrayImage,
    blocks: &GrayImage,
    block_size: u32,
    combine: impl Fn(u8, u8) -> u8,
) -> GrayImage {
    let mut result = image.clone();
    for (y, row) in (0..).zip(result.chunks_mut(image.width() as usize)) {
        for (x, block) in (0..).zip(row.chunks_mut(block_size as usize)) {
            let Luma([block_value]) = blocks[(x, y / block_size)];
            for pixel in block {
                *pixel = combine(*pixel, block_value);
            }
        }
    }
    result
}

/// Returns a binary image of the ink above `threshold`, without horizontal and vertical rules.
pub fn create_glyph_mask(ink: &GrayImage, threshold: u8) -> GrayImage {
    let mut mask = ink.clone();
    mask.iter_mut()
        .for_each(|pixel| *pixel = u8::from(*pixel > threshold));
    let min_length = (ink.width().max(ink.height()) as f32 * MIN_RULE_FRACTION) as u16;
    let without_vertical = remove_vertical_rules(&mask, min_length);
    let without_horizontal = rotate270(&remove_vertical_rules(&rotate90(&mask), min_length));
    for ((pixel, a), b) in mask
        .iter_mut()
        .zip(&*without_vertical)
        .zip(&*without_horizontal)
    {
        *pixel = a & b;
    }
    mask
}

/// A morphological path opening, which also follows rules that are tilted or curved.
fn remove_vertical_rules(mask: &GrayImage, min_length: u16) -> GrayImage {
    let width = mask.width() as usize;
    let rows = || mask.as_raw().chunks(width).enumerate();
    let mut lengths = vec![0_u16; mask.as_raw().len()];
    add_path_lengths(&mut lengths, width, rows());
    add_path_lengths(&mut lengths, width, rows().rev());
    let mut result = mask.clone();
    for (pixel, length) in result.iter_mut().zip(lengths) {
        *pixel &= u8::from(length < min_length);
    }
    result
}

/// Adds to each pixel the length of the longest path of ink that reaches it in the order of `rows`.
fn add_path_lengths<'a>(
    totals: &mut [u16],
    width: usize,
    rows: impl Iterator<Item = (usize, &'a [u8])>,
) {
    // Both buffers have one pixel of padding at each end.
    let mut previous = vec![0_u16; width + 2];
    let mut current = previous.clone();
    for (y, row) in rows {
        let may_step = u16::from(y % RULE_STEP_LENGTH == 0);
        let (lengths, totals) = (&mut current[1..=width], &mut totals[y * width..][..width]);
        let (left, above, right) = (
            &previous[..width],
            &previous[1..=width],
            &previous[2..][..width],
        );
        for x in 0..width {
            let longest = above[x].max(left[x].max(right[x]) * may_step);
            lengths[x] = (longest + 1) * u16::from(row[x]);
            totals[x] += lengths[x];
        }
        std::mem::swap(&mut previous, &mut current);
    }
}
