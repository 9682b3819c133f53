import { mealDraftEditor, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useDraftDiscardGuard, useOpenReview } from '@/features/meals/application/useMealFlow';
import { SLOT_LABELS } from '@/features/meals/domain/meal';
import { SavedMealsTab } from '@/features/saved-meals/ui/components/SavedMealsTab';
import { DescribeTab } from '@/features/scan/ui/components/DescribeTab';
import { LabelTab } from '@/features/scan/ui/components/LabelTab';
import { PhotoTab } from '@/features/scan/ui/components/PhotoTab';
import { useAiUnlock } from '@/features/subscription/application/useAiUnlock';
import type { AddFoodTab, ScreenProps } from '@/shared/navigation/routes';
import { Header } from '@/shared/ui/Header';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { formatRelativeDate } from '@/shared/utils/formatDate';

import { FoodEntryTabs } from '../components/FoodEntryTabs';
import { MethodTabs } from '../components/MethodTabs';

const AI_TABS: AddFoodTab[] = ['describe', 'photo', 'label'];

export function AddFoodScreen({ navigation, route }: ScreenProps<'AddFood'>) {
  const { tab = 'search', barcode } = route.params ?? {};
  const subtitle = useMealDraftStore(
    ({ draft }) => `${SLOT_LABELS[draft.slot]} · ${formatRelativeDate(draft.date)}`,
  );
  const openReview = useOpenReview();
  const openUnlockScreenIfLocked = useAiUnlock();
  useDraftDiscardGuard();

  const selectTab = (selectedTab: AddFoodTab, unmatchedBarcode = barcode) => {
    navigation.setParams({ tab: selectedTab, barcode: unmatchedBarcode });
    if (AI_TABS.includes(selectedTab)) openUnlockScreenIfLocked();
  };

  return (
    <Screen>
      <Header
        title="Add food"
        subtitle={subtitle}
        actions={
          <IconButton icon="close" label="Close" tone="header" onPress={navigation.goBack} />
        }
      >
        <MethodTabs selectedTab={tab} onSelect={selectTab} />
      </Header>
      <FoodEntryTabs
        editor={mealDraftEditor}
        tab={tab}
        barcode={barcode}
        doneLabel="Review"
        onDone={openReview}
        onScanLabel={(unmatchedBarcode) => selectTab('label', unmatchedBarcode)}
      />
      {tab === 'saved' && <SavedMealsTab />}
      {tab === 'describe' && <DescribeTab />}
      {tab === 'photo' && <PhotoTab />}
      {tab === 'label' && <LabelTab />}
    </Screen>
  );
}
