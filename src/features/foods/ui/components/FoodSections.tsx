import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { FoodItem } from '@/features/meals/domain/foodItem';
import { getFoodKey } from '@/features/meals/domain/foodKey';
import { ListCard, SectionTitle } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/Toast';

import { FoodRow } from './FoodRow';
import { useSetFoodHidden } from '../../application/useLoggedFoods';

export interface FoodActions {
  isAdded: (item: FoodItem) => boolean;
  /** Adds the food to the draft, or removes it. */
  toggleFood: (item: FoodItem) => void;
  /** Adds the food to the draft and leaves the search. */
  chooseFood: (item: FoodItem) => void;
}

interface FoodSectionProps {
  title: string;
  items: FoodItem[];
  actions: FoodActions;
}

function ToggleButton({ item, actions }: { item: FoodItem; actions: FoodActions }) {
  const isAdded = actions.isAdded(item);
  return (
    <IconButton
      icon={isAdded ? 'check' : 'plus'}
      label={isAdded ? `Added ${item.name}. Take it out` : `Add ${item.name}`}
      tone={isAdded ? 'primary' : 'tint'}
      onPress={() => actions.toggleFood(item)}
    />
  );
}

export function CatalogSection({ title, items, actions }: FoodSectionProps) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListCard>
        {items.map((item) => (
          <FoodRow key={item.externalId} item={item} onPress={() => actions.chooseFood(item)}>
            <ToggleButton item={item} actions={actions} />
          </FoodRow>
        ))}
      </ListCard>
    </>
  );
}

/** The user's own foods. "Edit" replaces each "+" with a button that hides the suggestion. */
export function LoggedFoodSection({ title, items, actions }: FoodSectionProps) {
  const [isEditing, setIsEditing] = useState(false);
  const setFoodHidden = useSetFoodHidden();
  if (items.length === 0) return null;

  const hideFood = (item: FoodItem) => {
    const undo = { label: 'Undo', onPress: () => setFoodHidden.mutate({ item, isHidden: false }) };
    setFoodHidden.mutate(
      { item, isHidden: true },
      { onSuccess: () => showToast('Removed from suggestions', undo) },
    );
  };

  return (
    <>
      <View className="-my-2.5 flex-row items-center justify-between">
        <View className="shrink">
          <SectionTitle>{title}</SectionTitle>
        </View>
        <Pressable
          role="button"
          aria-label={isEditing ? 'Done editing suggestions' : 'Edit suggestions'}
          onPress={() => setIsEditing(!isEditing)}
          className="min-h-11 min-w-11 items-end justify-center px-1.5 pt-1 active:opacity-60"
        >
          <Text variant="caption" weight="semibold" color="primaryText">
            {isEditing ? 'Done' : 'Edit'}
          </Text>
        </Pressable>
      </View>
      <ListCard>
        {items.map((item) => (
          <FoodRow key={getFoodKey(item)} item={item} onPress={() => actions.chooseFood(item)}>
            {isEditing ? (
              <IconButton
                icon="close"
                label={`Remove ${item.name} from suggestions`}
                onPress={() => hideFood(item)}
              />
            ) : (
              <ToggleButton item={item} actions={actions} />
            )}
          </FoodRow>
        ))}
      </ListCard>
    </>
  );
}
