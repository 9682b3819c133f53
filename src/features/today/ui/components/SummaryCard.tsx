import { useWindowDimensions, View } from 'react-native';

import type { Totals } from '@/features/meals/domain/nutrients';
import { MACROS } from '@/features/meals/ui/mealAppearance';
import type { Targets } from '@/features/preferences/domain/targets';
import { HeroCard } from '@/shared/ui/Card';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { ProgressRing } from '@/shared/ui/ProgressRing';
import { Text } from '@/shared/ui/Text';
import { useIsLargeText } from '@/shared/ui/useIsLargeText';
import { formatGrams, formatNumber } from '@/shared/utils/formatNumber';

import { formatEnergyBalance, getEnergyBalance } from '../../domain/energyBalance';

interface MacroRowProps {
  macro: (typeof MACROS)[number];
  grams: number;
  targetGrams: number | null;
  /** The bar's length when there is no target. */
  shareOfMacros: number;
}

function MacroRow({ macro, grams, targetGrams, shareOfMacros }: MacroRowProps) {
  const unit = targetGrams === null ? 'g' : `/ ${formatNumber(targetGrams)} g`;
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row flex-wrap justify-between">
        <Text color="textSecondary">{macro.label}</Text>
        <Text color="textMuted">
          <Text weight="semibold">{formatGrams(grams)}</Text> {unit}
        </Text>
      </View>
      <ProgressBar
        label={`${macro.label}: ${formatGrams(grams)} ${unit.replace('/', 'of')}`}
        fraction={targetGrams === null ? shareOfMacros : grams / targetGrams}
        color={macro.accent}
      />
    </View>
  );
}

export function SummaryCard({ totals, targets }: { totals: Totals; targets: Targets }) {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { kcalTarget } = targets;
  const balance = getEnergyBalance(totals.kcal, kcalTarget);
  const macroGrams = totals.proteinG + totals.carbsG + totals.fatG;
  const isNarrow = width < 360;
  return (
    <HeroCard className={`items-center gap-4 ${isLargeText ? 'flex-col' : 'flex-row'}`}>
      <ProgressRing
        label={formatEnergyBalance(balance)}
        fraction={kcalTarget === null ? 0 : totals.kcal / kcalTarget}
        size={(isNarrow ? 112 : 134) * Math.min(2, Math.max(1, fontScale))}
        strokeWidth={isNarrow ? 10 : 13}
      >
        {balance.prefix && (
          <Text variant="caption" color="textMuted">
            {balance.prefix}
          </Text>
        )}
        <Text variant={isNarrow ? 'title' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
          {balance.figure}
        </Text>
        <Text variant="caption" color="textMuted">
          {balance.suffix}
        </Text>
      </ProgressRing>
      <View className="shrink grow justify-center gap-2 self-stretch">
        {kcalTarget !== null && (
          <Text color="textMuted">
            <Text variant="label" weight="semibold">
              {formatNumber(totals.kcal)}
            </Text>
            {` of ${formatNumber(kcalTarget)} kcal`}
          </Text>
        )}
        {MACROS.map((macro) => (
          <MacroRow
            key={macro.key}
            macro={macro}
            grams={totals[macro.key]}
            targetGrams={targets[macro.key]}
            shareOfMacros={macroGrams === 0 ? 0 : totals[macro.key] / macroGrams}
          />
        ))}
      </View>
    </HeroCard>
  );
}
