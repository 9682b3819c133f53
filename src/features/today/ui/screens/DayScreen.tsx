import type { ScreenProps } from '@/shared/navigation/routes';

import { DayView } from '../components/DayView';

/** A day opened from the Journal. */
export function DayScreen({ navigation, route }: ScreenProps<'Day'>) {
  return (
    <DayView
      hasBackButton
      date={route.params.date}
      onSelect={(date) => navigation.setParams({ date })}
    />
  );
}
