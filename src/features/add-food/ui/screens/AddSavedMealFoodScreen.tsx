import { Keyboard } from 'react-native';

import {
  savedMealDraftEditor,
  useSavedMealDraftStore,
} from '@/features/meals/application/savedMealDraftStore';
import type { AddFoodTab, ScreenProps } from '@/shared/navigation/routes';
import { Screen } from '@/shared/ui/Screen';
import { truncateAtWord } from '@/shared/utils/truncateAtWord';

import { AddFoodHeader } from '../components/AddFoodHeader';
import { FoodEntryTabs } from '../components/FoodEntryTabs';
import { MethodTabs } from '../components/MethodTabs';

const VISIBLE_TABS: AddFoodTab[] = ['search', 'barcode', 'manual'];
const MAX_SUBTITLE_LENGTH = 30;

export function AddSavedMealFoodScreen({ navigation, route }: ScreenProps<'AddSavedMealFood'>) {
  const { tab = 'search', barcode } = route.params ?? {};
  const name = useSavedMealDraftStore(({ draft }) => draft.name.trim());
  const returnToEditor = () => {
    Keyboard.dismiss();
    navigation.popTo('SavedMealEditor');
  };
  return (
    <Screen>
      <AddFoodHeader
        subtitle={truncateAtWord(name, MAX_SUBTITLE_LENGTH) || 'Saved meal'}
        onClose={returnToEditor}
      >
        <MethodTabs
          visibleTabs={VISIBLE_TABS}
          selectedTab={tab}
          onSelect={(selectedTab) => navigation.setParams({ tab: selectedTab })}
        />
      </AddFoodHeader>
      <FoodEntryTabs
        editor={savedMealDraftEditor}
        tab={tab}
        barcode={barcode}
        doneLabel="Done"
        onDone={returnToEditor}
      />
    </Screen>
  );
}
