import { View } from 'react-native';

import { SLOT_LABELS } from '@/features/meals/domain/meal';
import { SLOT_ICONS } from '@/features/meals/ui/mealAppearance';
import { MOOD_LABELS } from '@/features/reflections/domain/reflection';
import { useAppNavigation } from '@/shared/navigation/routes';
import { PressableCard } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { sumBy } from '@/shared/utils/collections';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { formatNumber } from '@/shared/utils/formatNumber';

import type { SearchResult } from '../../domain/searchResult';
import { createExcerpt, splitAtMatches, type SearchTerm } from '../../domain/searchTerms';

function describeResult(result: SearchResult, terms: SearchTerm[]) {
  if (result.kind === 'reflection') {
    return {
      route: 'Reflection',
      icon: { name: 'feather', accent: 'primary' },
      details: ['Reflection', ...(result.mood ? [MOOD_LABELS[result.mood]] : [])],
      text: createExcerpt(result.text, terms),
    } as const;
  }
  const kcal = sumBy(result.items, (item) => item.kcal);
  const names = result.items.map(({ name, brand }) => (brand ? `${name} (${brand})` : name));
  return {
    route: 'Day',
    icon: SLOT_ICONS[result.slot],
    details: [SLOT_LABELS[result.slot], `${formatNumber(kcal)} kcal`],
    text: createExcerpt(names.join(' · '), terms),
  } as const;
}

export function SearchResultCard({ result, terms }: { result: SearchResult; terms: SearchTerm[] }) {
  const navigation = useAppNavigation();
  const { route, icon, details, text } = describeResult(result, terms);
  return (
    <PressableCard
      className="mb-2.5 flex-row gap-3 p-3"
      onPress={() => navigation.navigate(route, { date: result.date })}
    >
      <IconTile {...icon} />
      <View className="flex-1 justify-center">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{formatRelativeDate(result.date)}</Text>
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        </View>
        {text ? (
          <Text color="textSecondary" numberOfLines={3}>
            {splitAtMatches(text, terms).map((part, index) =>
              index % 2 === 0 ? (
                part
              ) : (
                <Text key={index} weight="semibold" color="primaryText">
                  {part}
                </Text>
              ),
            )}
          </Text>
        ) : null}
      </View>
    </PressableCard>
  );
}
