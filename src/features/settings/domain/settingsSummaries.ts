import type { Settings } from '@/features/preferences/domain/settings';
import type { Targets } from '@/features/preferences/domain/targets';
import type { ThemePreference } from '@/shared/styles/theme';
import { formatNumber } from '@/shared/utils/formatNumber';

export const THEME_LABELS: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

/** Calories and water. Macros are listed only in the absence of a calorie target. */
export function formatTargetsSummary(targets: Targets): string {
  const formatTarget = (value: number | null, unit: string) =>
    value === null ? [] : [`${formatNumber(value)} ${unit}`];
  const energyTargets =
    targets.kcalTarget === null
      ? [
          ...formatTarget(targets.proteinG, 'g protein'),
          ...formatTarget(targets.carbsG, 'g carbs'),
          ...formatTarget(targets.fatG, 'g fat'),
        ]
      : formatTarget(targets.kcalTarget, 'kcal');
  return [...energyTargets, ...formatTarget(targets.waterTargetMl, 'ml')].join(' · ') || 'None set';
}

export function formatAppearanceSummary({ weightUnit, glassMl, theme }: Settings): string {
  return `${weightUnit} · ${formatNumber(glassMl)} ml glass · ${THEME_LABELS[theme]} theme`;
}
