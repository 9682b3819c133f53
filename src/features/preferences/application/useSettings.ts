import { useJournalMutation, useJournalQuery } from '@/shared/database/journalHooks';
import { settings } from '@/shared/database/schema';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { readSettings, updateSettings } from '../infrastructure/settingsQueries';

export function useSettingsQuery() {
  return useJournalQuery({ queryKey: ['settings'], tables: [settings], queryFn: readSettings });
}

/** The app shell loads the settings before it renders any screen. */
export function useSettings(): Settings {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}

export function useUpdateSettings() {
  return useJournalMutation({ tables: [settings], mutationFn: updateSettings });
}
