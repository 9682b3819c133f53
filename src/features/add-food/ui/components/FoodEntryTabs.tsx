import { useStore } from 'zustand';

import { BarcodeTab } from '@/features/foods/ui/components/BarcodeTab';
import { SearchTab } from '@/features/foods/ui/components/SearchTab';
import type { FoodTabProps } from '@/features/foods/ui/foodTabProps';
import type { DraftEditor } from '@/features/meals/application/draftStore';
import { useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useAppNavigation, type AddFoodTab } from '@/shared/navigation/routes';

import { CollectedFoodsBar } from './CollectedFoodsBar';
import { ManualTab } from './ManualTab';
import { useClearStaleBarcode } from '../../application/useClearStaleBarcode';

interface FoodEntryTabsProps {
  editor: DraftEditor;
  tab: AddFoodTab;
  barcode: string | undefined;
  doneLabel: string;
  onDone: () => void;
  onScanLabel?: (barcode: string) => void;
}

/** The Search, Barcode and Manual tabs, which a meal and a saved meal share. */
export function FoodEntryTabs({
  editor,
  tab,
  barcode,
  doneLabel,
  onDone,
  onScanLabel,
}: FoodEntryTabsProps) {
  const navigation = useAppNavigation();
  const slot = useMealDraftStore(({ draft }) => draft.slot);
  const hasItems = useStore(editor.store, ({ draft }) => draft.items.length > 0);
  useClearStaleBarcode(editor, { tab, barcode });

  const tabProps: FoodTabProps = {
    editor,
    footer: hasItems && <CollectedFoodsBar editor={editor} doneLabel={doneLabel} onDone={onDone} />,
    onDone,
    onEnterManually: (unmatchedBarcode) =>
      navigation.setParams({ tab: 'manual', barcode: unmatchedBarcode }),
  };
  if (tab === 'search') return <SearchTab {...tabProps} slot={slot} />;
  if (tab === 'barcode') return <BarcodeTab {...tabProps} onScanLabel={onScanLabel} />;
  if (tab !== 'manual') return null;
  return (
    <ManualTab
      editor={editor}
      barcode={barcode}
      doneLabel={doneLabel}
      onDone={onDone}
      onRemoveBarcode={() => navigation.setParams({ barcode: undefined })}
    />
  );
}
