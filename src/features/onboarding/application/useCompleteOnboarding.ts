import type { WeightUnit } from '@/features/preferences/domain/settings';
import type { Targets } from '@/features/preferences/domain/targets';
import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import { saveTargets } from '@/features/preferences/infrastructure/targetQueries';
import { useJournalMutation } from '@/shared/database/journalHooks';
import { settings, targetVersions } from '@/shared/database/schema';
import { getTimestamp } from '@/shared/utils/dates';

interface OnboardingAnswers {
  targets: Targets;
  weightUnit: WeightUnit;
}

/** The first targets also apply to earlier days that the user fills in or imports. */
const FIRST_EFFECTIVE_DATE = '1970-01-01';

/** The only write of onboarding, so that stopping at any earlier step stores nothing. */
export function useCompleteOnboarding() {
  return useJournalMutation({
    tables: [settings, targetVersions],
    async mutationFn(database, { targets, weightUnit }: OnboardingAnswers) {
      await saveTargets(database, FIRST_EFFECTIVE_DATE, targets);
      await updateSettings(database, {
        ageConfirmed: true,
        weightUnit,
        disclaimerAcceptedAt: getTimestamp(),
      });
    },
  });
}
