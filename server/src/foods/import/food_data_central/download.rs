//! Streams the CSV tables of a FoodData Central download.

use std::{
    fs::{self, File},
    io::{BufReader, Read},
    path::{Path, PathBuf},
};

use anyhow::{Context, ensure};
use itertools::Itertools;
use serde::de::DeserializeOwned;
use zip::ZipArchive;

use crate::foods::import::progress::track_progress;

const READ_BUFFER_SIZE: usize = 1 << 16;

enum Storage {
    Archive(ZipArchive<BufReader<File>>),
    Directory(PathBuf),
}

pub struct Download {
    storage: Storage,
    file_names: Vec<String>,
}

impl Download {
    pub fn open(path: &Path) -> anyhow::Result<Self> {
        if path.is_dir() {
            let file_names = fs::read_dir(path)?
                .map_ok(|entry| entry.file_name().to_string_lossy().into_owned())
                .try_collect()?;
            return Ok(Self {
                storage: Storage::Directory(path.to_owned()),
                file_names,
            });
        }
        let archive = ZipArchive::new(BufReader::new(File::open(path)?))
            .context("expected a complete zip file or a directory of CSV files")?;
        Ok(Self {
            file_names: archive.file_names().map_ok(String::from).try_collect()?,
            storage: Storage::Archive(archive),
        })
    }

    fn find_file_name(&self, table: &str) -> Option<&String> {
        self.file_names
            .iter()
            .find(|name| name.rsplit(['/', '-']).next() == Some(table))
    }

    pub fn require_table(&self, table: &str) -> anyhow::Result<()> {
        ensure!(
            self.find_file_name(table).is_some(),
            "the download has no {table}"
        );
        Ok(())
    }

    /// Calls `handle_row` for each row of `table`. Each data type ships a subset of the tables, so
    /// an absent table has no rows. A row that does not parse means a damaged download and fails.
    pub fn read_table<Row: DeserializeOwned>(
        &mut self,
        table: &str,
        mut handle_row: impl FnMut(Row) -> anyhow::Result<()>,
    ) -> anyhow::Result<()> {
        let Some(file_name) = self.find_file_name(table).cloned() else {
            return Ok(());
        };
        let (byte_count, file): (u64, Box<dyn Read>) = match &mut self.storage {
            Storage::Archive(archive) => {
                let file = archive.by_name(&file_name)?;
                (file.size(), Box::new(file))
            }
            Storage::Directory(directory) => {
                let file = File::open(directory.join(file_name))?;
                (file.metadata()?.len(), Box::new(file))
            }
        };
        csv::ReaderBuilder::new()
            .buffer_capacity(READ_BUFFER_SIZE)
            .from_reader(track_progress(file, table, byte_count))
            .deserialize()
            .try_for_each(|row| handle_row(row.with_context(|| format!("{table} is malformed"))?))
    }
}
