import { SearchTab } from '@/features/foods/ui/components/SearchTab';
import { useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useDraftDiscardGuard } from '@/features/meals/application/useMealFlow';
import { SLOT_LABELS } from '@/features/meals/domain/meal';
import { DescribeTab } from '@/features/scan/ui/components/DescribeTab';
import { LabelTab } from '@/features/scan/ui/components/LabelTab';
import { PhotoTab } from '@/features/scan/ui/components/PhotoTab';
import { useAiUnlock } from '@/features/subscription/application/useAiUnlock';
import type { AddFoodTab, ScreenProps } from '@/shared/navigation/routes';
import { Header } from '@/shared/ui/Header';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { formatRelativeDate } from '@/shared/utils/formatDate';

import { ManualTab } from '../components/ManualTab';
import { MethodTabs } from '../components/MethodTabs';
import { ReviewBar } from '../components/ReviewBar';

const AI_TABS: AddFoodTab[] = ['describe', 'photo', 'label'];

export function AddFoodScreen({ navigation, route }: ScreenProps<'AddFood'>) {
  const tab = route.params?.tab ?? 'search';
  const subtitle = useMealDraftStore(
    ({ draft }) => `${SLOT_LABELS[draft.slot]} · ${formatRelativeDate(draft.date)}`,
  );
  const hasItems = useMealDraftStore(({ draft }) => draft.items.length > 0);
  const openUnlockScreenIfLocked = useAiUnlock();
  useDraftDiscardGuard();

  const selectTab = (selectedTab: AddFoodTab) => {
    navigation.setParams({ tab: selectedTab });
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
      {tab === 'search' && <SearchTab footer={hasItems && <ReviewBar />} />}
      {tab === 'manual' && <ManualTab />}
      {tab === 'describe' && <DescribeTab />}
      {tab === 'photo' && <PhotoTab />}
      {tab === 'label' && <LabelTab />}
    </Screen>
  );
}
