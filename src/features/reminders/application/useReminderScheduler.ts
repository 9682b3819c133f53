// UNBUILT
export function useReminderScheduler(): void {}
