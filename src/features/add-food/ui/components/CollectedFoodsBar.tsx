import { useStore } from 'zustand';

import type { DraftEditor } from '@/features/meals/application/draftStore';
import { getNutrients } from '@/features/meals/domain/draftItem';
import { sumNutrients } from '@/features/meals/domain/nutrients';
import { TotalsBar } from '@/features/meals/ui/components/TotalsBar';
import { Button } from '@/shared/ui/Button';
import { formatCount, formatNumber } from '@/shared/utils/formatNumber';

interface CollectedFoodsBarProps {
  editor: DraftEditor;
  doneLabel: string;
  onDone: () => void;
}

export function CollectedFoodsBar({ editor, doneLabel, onDone }: CollectedFoodsBarProps) {
  const items = useStore(editor.store, ({ draft }) => draft.items);
  const { kcal } = sumNutrients(items.map(getNutrients));
  return (
    <TotalsBar title={formatCount(items.length, 'food')} detail={`${formatNumber(kcal)} kcal`}>
      <Button label={doneLabel} onPress={onDone} />
    </TotalsBar>
  );
}
