import { Image } from 'expo-image';
import { Pressable, View } from 'react-native';

import { useMealFlow } from '@/features/meals/application/useMealFlow';
import {
  formatFoodNames,
  SLOT_LABELS,
  type Meal,
  type MealSlot,
} from '@/features/meals/domain/meal';
import { sumNutrients } from '@/features/meals/domain/nutrients';
import { SLOT_ICONS } from '@/features/meals/ui/mealAppearance';
import { useServices } from '@/shared/services/services';
import { Card } from '@/shared/ui/Card';
import { Icon, IconTile } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import type { LocalDate } from '@/shared/utils/dates';
import { formatTime } from '@/shared/utils/formatDate';
import { formatNumber } from '@/shared/utils/formatNumber';
import { useToday } from '@/shared/utils/useToday';

function MealRow({ meal }: { meal: Meal }) {
  const { photos } = useServices();
  const { openMealEditor } = useMealFlow();
  const names = formatFoodNames(meal.items);
  const kcal = formatNumber(sumNutrients(meal.items).kcal);
  const isEstimate = meal.items.some((item) => item.isEstimate);
  return (
    <Pressable
      role="button"
      aria-label={`${names}, ${kcal} kcal${isEstimate ? ', estimate' : ''}, ${formatTime(meal.time)}`}
      onPress={() => openMealEditor(meal)}
      className="min-h-11 flex-row items-center gap-2.5 rounded-tile bg-surfaceInset px-3 py-2 active:opacity-60"
    >
      <Text variant="caption" color="textMuted">
        {formatTime(meal.time)}
      </Text>
      {meal.photoUri && (
        <Image
          source={photos.getPhotoUri(meal.photoUri)}
          accessibilityLabel=""
          cachePolicy="memory"
          style={{ width: 32, height: 32, borderRadius: 8 }}
        />
      )}
      <Text className="flex-1" numberOfLines={2}>
        {names}
      </Text>
      {isEstimate && <Icon name="creation-outline" size={16} color="yellowText" />}
      <Text weight="semibold">{kcal}</Text>
    </Pressable>
  );
}

interface SlotCardProps {
  date: LocalDate;
  slot: MealSlot;
  meals: Meal[];
  /** The slot's meals on the day before `date`. */
  previousMeals: Meal[];
}

function RepeatMealButton({ date, slot, previousMeals }: Omit<SlotCardProps, 'meals'>) {
  const { openRepeatedMeal } = useMealFlow();
  const dayName = date === useToday() ? 'yesterday' : 'the day before';
  return (
    <Pressable
      role="button"
      onPress={() => openRepeatedMeal({ date, slot }, previousMeals)}
      className="min-h-11 flex-row items-center gap-2 rounded-tile border border-dashed border-border px-3 py-2 active:opacity-60"
    >
      <Icon name="history" size={18} color="primaryText" />
      <Text
        weight="medium"
        color="primaryText"
        className="flex-1"
        numberOfLines={2}
        style={{ fontSize: 13 }}
      >
        {`Same as ${dayName}: ${formatFoodNames(previousMeals.flatMap((meal) => meal.items))}`}
      </Text>
    </Pressable>
  );
}

export function SlotCard({ date, slot, meals, previousMeals }: SlotCardProps) {
  const { openAddFood } = useMealFlow();
  const { kcal } = sumNutrients(meals.flatMap((meal) => meal.items));
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...SLOT_ICONS[slot]} />
        <View className="flex-1">
          <Text role="heading" variant="label">
            {SLOT_LABELS[slot]}
          </Text>
          <Text variant="caption" color="textMuted">
            {meals.length === 0 ? 'Nothing logged yet' : `${formatNumber(kcal)} kcal`}
          </Text>
        </View>
        <IconButton
          icon="plus"
          label={`Add ${slot}`}
          tone="tint"
          onPress={() => openAddFood({ date, slot })}
        />
      </View>
      {meals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
      {meals.length === 0 && previousMeals.length > 0 && (
        <RepeatMealButton date={date} slot={slot} previousMeals={previousMeals} />
      )}
    </Card>
  );
}
