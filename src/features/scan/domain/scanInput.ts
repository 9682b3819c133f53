import type { MealSource } from '@/features/meals/domain/meal';
import type { ApiSchemas } from '@/shared/api/apiClient';

export type ScanKind = ApiSchemas['ScanKind'];
export type PhotoScanKind = Exclude<ScanKind, 'describe'>;

export interface ScanInput {
  /** The description, the note on a meal photo, or the product name for a label. */
  text: string;
  /** A re-encoded JPEG in the cache directory. */
  photoUri: string | null;
}

export const EMPTY_SCAN_INPUT: ScanInput = { text: '', photoUri: null };

export const MAX_SCAN_TEXT_LENGTH = 500;

export const MEAL_SOURCE_BY_KIND: Record<ScanKind, MealSource> = {
  describe: 'describe_ai',
  meal: 'photo_ai',
  label: 'label_ai',
};

/** Text recognition needs more pixels than food recognition does. */
export const UPLOAD_PHOTO_SIZES = {
  meal: { maxSide: 1280, quality: 0.8 },
  label: { maxSide: 2000, quality: 0.9 },
} satisfies Record<PhotoScanKind, unknown>;
