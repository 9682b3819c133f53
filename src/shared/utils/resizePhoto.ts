import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

interface PhotoSize {
  maxSide: number;
  quality: number;
}

/** About 40 KB a photo, which keeps backups practical. */
export const STORED_PHOTO_SIZE: PhotoSize = { maxSide: 640, quality: 0.6 };

/** Writes a smaller JPEG to the cache and returns its URI. Re-encoding removes location data. */
export async function resizePhoto(uri: string, { maxSide, quality }: PhotoSize): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, maxSide / Math.max(original.width, original.height));
  const size = {
    width: Math.max(1, Math.round(original.width * scale)),
    height: Math.max(1, Math.round(original.height * scale)),
  };
  const resized = await ImageManipulator.manipulate(original).resize(size).renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  original.release();
  resized.release();
  return result.uri;
}
