import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { updateDraft, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { getActiveServingGroups, setServingsText } from '@/features/meals/domain/servingGroup';
import { ServingsField } from '@/features/meals/ui/components/ServingsField';
import { Card } from '@/shared/ui/Card';

export function ServingGroupCards() {
  const groups = useMealDraftStore(useShallow(({ draft }) => getActiveServingGroups(draft)));
  return groups.map((group) => (
    <View key={group.key} role="group" aria-label={`Servings of ${group.name}`}>
      <Card className="p-3.5">
        <ServingsField
          title={group.name}
          caption="Servings"
          text={group.servingsText}
          onChange={(text) =>
            updateDraft(setServingsText(useMealDraftStore.getState().draft, group.key, text))
          }
        />
      </Card>
    </View>
  ));
}
