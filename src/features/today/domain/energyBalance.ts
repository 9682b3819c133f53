import { formatNumber } from '@/shared/utils/formatNumber';

interface EnergyBalance {
  /** Displayed above the figure. */
  prefix?: string;
  figure: string;
  suffix: string;
}

/** Uses the rounded intake, so that the displayed figures add up to the target. */
export function getEnergyBalance(eatenKcal: number, targetKcal: number | null): EnergyBalance {
  if (targetKcal === null) return { figure: formatNumber(eatenKcal), suffix: 'kcal eaten' };
  const remainingKcal = targetKcal - Math.round(eatenKcal);
  return remainingKcal < 0
    ? { prefix: 'over by', figure: formatNumber(-remainingKcal), suffix: 'kcal' }
    : { figure: formatNumber(remainingKcal), suffix: 'kcal left' };
}

export function formatEnergyBalance({ prefix, figure, suffix }: EnergyBalance): string {
  return [prefix, figure, suffix].filter(Boolean).join(' ');
}
