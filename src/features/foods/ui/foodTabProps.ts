import type { ReactNode } from 'react';

import type { DraftEditor } from '@/features/meals/application/draftStore';

export interface FoodTabProps {
  /** The draft that receives the foods. */
  editor: DraftEditor;
  footer: ReactNode;
  /** Opens the screen on which the draft is reviewed. */
  onDone: () => void;
  /** `barcode` is the key of an unmatched scan. */
  onEnterManually: (barcode?: string) => void;
}
