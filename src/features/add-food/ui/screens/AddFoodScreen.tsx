import { mealDraftEditor, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useDraftDiscardGuard, useOpenReview } from '@/features/meals/application/useMealFlow';
import { SLOT_LABELS } from '@/features/meals/domain/meal';
import { SavedMealsTab } from '@/features/saved-meals/ui/components/SavedMealsTab';
import { DescribeTab } from '@/features/scan/ui/components/DescribeTab';
import { LabelTab } from '@/features/scan/ui/components/LabelTab';
import { PhotoTab } from '@/features/scan/ui/components/PhotoTab';
import { useAiUnlock } from '@/features/subscription/application/useAiUnlock';
import type { AddFoodTab, ScreenProps } from '@/shared/navigation/routes';
import { HeaderButton } from '@/shared/ui/HeaderButton';
import { Screen } from '@/shared/ui/Screen';
import { formatRelativeDate } from '@/shared/utils/formatDate';

import { AddFoodHeader } from '../components/AddFoodHeader';
import { FoodEntryTabs } from '../components/FoodEntryTabs';
import { MethodTabs } from '../components/MethodTabs';

const AI_TABS: AddFoodTab[] = ['describe', 'photo', 'label'];
const TABS_WITHOUT_REVIEW_BUTTON: AddFoodTab[] = ['saved', ...AI_TABS];

export function AddFoodScreen({ navigation, route }: ScreenProps<'AddFood'>) {
  const { tab = 'search', barcode } = route.params ?? {};
  const subtitle = useMealDraftStore(
    ({ draft }) => `${SLOT_LABELS[draft.slot]} · ${formatRelativeDate(draft.date)}`,
  );
  const hasItems = useMealDraftStore(({ draft }) => draft.items.length > 0);
  const openReview = useOpenReview();
  const openUnlockScreenIfLocked = useAiUnlock();
  useDraftDiscardGuard();

  const selectTab = (selectedTab: AddFoodTab, unmatchedBarcode = barcode) => {
    navigation.setParams({ tab: selectedTab, barcode: unmatchedBarcode });
    if (AI_TABS.includes(selectedTab)) openUnlockScreenIfLocked();
  };

  return (
    <Screen>
      <AddFoodHeader
        subtitle={subtitle}
        action={
          hasItems &&
          TABS_WITHOUT_REVIEW_BUTTON.includes(tab) && (
            <HeaderButton label="Review" icon="check" onPress={openReview} />
          )
        }
        onClose={navigation.goBack}
      >
        <MethodTabs selectedTab={tab} onSelect={selectTab} />
      </AddFoodHeader>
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
