export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(7, 44, 38, 0.07)' },
  hero: { boxShadow: '0 8px 24px rgba(7, 44, 38, 0.12)' },
  action: { boxShadow: '0 6px 16px rgba(36, 168, 140, 0.4)' },
} as const;

export const ANIMATION_DURATION_MS = 250;
