import type { ThemePreference } from '@/shared/styles/theme';
import type { Timestamp } from '@/shared/utils/dates';
import type { NumberRule } from '@/shared/utils/numberField';

export type WeightUnit = 'kg' | 'lb';

export interface Settings {
  ageConfirmed: boolean;
  /** Null until onboarding is complete. */
  disclaimerAcceptedAt: Timestamp | null;
  glassMl: number;
  weightUnit: WeightUnit;
  theme: ThemePreference;
  aiEnabled: boolean;
  /** JSON that the reminders feature parses. */
  reminders: unknown;
  fastingNoteAcceptedAt: Timestamp | null;
  lastBackupAt: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  ageConfirmed: false,
  disclaimerAcceptedAt: null,
  glassMl: 250,
  weightUnit: 'kg',
  theme: 'system',
  aiEnabled: false,
  reminders: {},
  fastingNoteAcceptedAt: null,
  lastBackupAt: null,
};

/** A glass is one water entry, so this is also the rule for an entry. */
export const GLASS_RULE: NumberRule = {
  label: 'Glass size',
  unit: 'ml',
  min: 1,
  max: 5000,
  isInteger: true,
};

export const MEDICAL_DISCLAIMER = `Platenote gives **general nutrition and fitness information, not medical advice**. Food values, estimates and AI answers can be wrong.

Talk to a doctor or dietitian before you change how you eat, especially if you are under 18, are pregnant, have a medical condition or have had an eating disorder.`;
