import { millisecondsInMinute } from 'date-fns/constants';

import { useAppNavigation } from '@/shared/navigation/routes';
import { StatusTile } from '@/shared/ui/StatusTile';
import { toLocalDate, toLocalTime, type LocalDate, type Timestamp } from '@/shared/utils/dates';
import { formatTime } from '@/shared/utils/formatDate';
import { useToday } from '@/shared/utils/useToday';

import { useElapsedMs } from '../../application/useElapsedMs';
import { useFastsOnDate } from '../../application/useFasts';
import { getFastDurationMs, getTargetTime, type Fast } from '../../domain/fast';
import { formatDuration, formatTarget } from '../../domain/formatFast';

function FastingStatusTile(props: { value?: string; caption: string }) {
  const navigation = useAppNavigation();
  return (
    <StatusTile
      name="Fasting"
      icon="timer-sand"
      accent="violet"
      onPress={() => navigation.navigate('Fasting')}
      {...props}
    />
  );
}

function ActiveFastTile({ fast }: { fast: Fast }) {
  const elapsedMs = useElapsedMs(fast.startAt, millisecondsInMinute);
  const targetTime = getTargetTime(fast);
  const isReached = targetTime !== null && targetTime <= new Date();
  return (
    <FastingStatusTile
      value={formatDuration(elapsedMs)}
      caption={isReached ? 'Target reached' : formatTarget(fast.targetHours)}
    />
  );
}

const formatTimeOfDay = (timestamp: Timestamp) => formatTime(toLocalTime(new Date(timestamp)));

/** The running timer on today's date; otherwise the fast that ended, or ran, on `date`. */
export function FastingTile({ date }: { date: LocalDate }) {
  const today = useToday();
  const isToday = date === today;
  const fasts = useFastsOnDate(date).data ?? [];
  const isOnDate = (timestamp: Timestamp) => toLocalDate(new Date(timestamp)) === date;

  const activeFast = fasts.find(({ state }) => state === 'active');
  if (activeFast && isToday) return <ActiveFastTile fast={activeFast} />;

  const endedFast = fasts.findLast(({ endAt }) => endAt !== null && isOnDate(endAt));
  if (endedFast?.endAt) {
    return (
      <FastingStatusTile
        value={formatDuration(getFastDurationMs(endedFast, new Date()))}
        caption={`Ended ${formatTimeOfDay(endedFast.endAt)}`}
      />
    );
  }

  const [continuedFast] = fasts;
  if (!continuedFast || date > today)
    return <FastingStatusTile caption={isToday ? 'Start a fast' : 'None this day'} />;
  const { startAt } = continuedFast;
  return (
    <FastingStatusTile
      caption={isOnDate(startAt) ? `From ${formatTimeOfDay(startAt)}` : 'All day'}
    />
  );
}
