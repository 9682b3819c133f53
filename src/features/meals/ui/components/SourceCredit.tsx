import { openURL } from 'expo-linking';
import { Pressable } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/Toast';

import type { DraftEditor } from '../../application/draftStore';
import { isFromOpenFoodFacts } from '../../domain/externalId';

const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org';

/** The attribution that the Open Database License requires wherever the data is displayed. */
export function OpenFoodFactsCredit() {
  return (
    <Pressable
      role="link"
      onPress={() => openURL(OPEN_FOOD_FACTS_URL).catch(() => showToast('Couldn’t open the link.'))}
      className="min-h-11 justify-center px-1.5 active:opacity-60"
    >
      <Text variant="caption" color="textMuted" className="text-center">
        Contains data from{' '}
        <Text variant="caption" color="primaryText" className="underline">
          Open Food Facts
        </Text>
        , available under the Open Database License
      </Text>
    </Pressable>
  );
}

export function DraftSourceCredit({ editor }: { editor: DraftEditor }) {
  const isRequired = useStore(editor.store, ({ draft }) => draft.items.some(isFromOpenFoodFacts));
  return isRequired ? <OpenFoodFactsCredit /> : null;
}
