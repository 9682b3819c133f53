import { create } from 'zustand';

import { getToday, type LocalDate } from '@/shared/utils/dates';
import { registerStoreReset } from '@/shared/utils/storeReset';
import { useToday } from '@/shared/utils/useToday';

interface Selection {
  date: LocalDate;
  selectedOn: LocalDate;
}

const useSelectionStore = create<{ selection: Selection | null }>(() => ({
  selection: null,
}));
registerStoreReset(useSelectionStore);

/** A selection expires at midnight, so that a new day never opens on an old date. */
function resolveDate(selection: Selection | null, today: LocalDate): LocalDate {
  return selection?.selectedOn === today ? selection.date : today;
}

export function selectDate(date: LocalDate): void {
  useSelectionStore.setState({ selection: { date, selectedOn: getToday() } });
}

export function getSelectedDate(): LocalDate {
  return resolveDate(useSelectionStore.getState().selection, getToday());
}

export function useSelectedDate(): LocalDate {
  const selection = useSelectionStore((state) => state.selection);
  return resolveDate(selection, useToday());
}
