use std::io::Read;

use indicatif::{ProgressBar, ProgressFinish, ProgressStyle};

/// Logs the start of the read and, on a terminal, draws a progress bar over `byte_count` bytes.
pub fn track_progress<R: Read>(reader: R, name: &str, byte_count: u64) -> impl Read + use<R> {
    tracing::info!("reading {name} ({byte_count} bytes)");
    let style = ProgressStyle::with_template("{wide_bar} {bytes}/{total_bytes}, {eta} left")
        .expect("the template is valid");
    ProgressBar::new(byte_count)
        .with_style(style)
        .with_finish(ProgressFinish::AndClear)
        .wrap_read(reader)
}
