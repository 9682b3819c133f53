import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday, type LocalDate } from './dates';

function subscribeToDateChange(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleMidnight = () => {
    clearTimeout(timer);
    timer = setTimeout(handleChange, startOfTomorrow().getTime() - Date.now());
  };
  const handleChange = () => {
    onChange();
    scheduleMidnight();
  };
  scheduleMidnight();
  // Timers do not run in the background, and the time zone can change there.
  const subscription = AppState.addEventListener('change', handleChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The current local date, updated at midnight and on resume. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
