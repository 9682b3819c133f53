//! Reads a nutrition table from a photo.
