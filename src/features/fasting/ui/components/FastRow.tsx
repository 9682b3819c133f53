import { ListRow } from '@/shared/ui/ListRow';
import { formatNumber } from '@/shared/utils/formatNumber';

import { getFastDurationMs, type Fast } from '../../domain/fast';
import { formatDuration, formatFastTimes } from '../../domain/formatFast';

export function FastRow({ fast, onPress }: { fast: Fast; onPress: () => void }) {
  const isCancelled = fast.state === 'cancelled';
  // No-break spaces keep the target on one line when the subtitle wraps.
  const target =
    fast.targetHours === null ? 'Open' : `${formatNumber(fast.targetHours, 2)}\u00a0h\u00a0target`;
  return (
    <ListRow
      icon={isCancelled ? 'timer-off-outline' : 'timer-sand'}
      accent="violet"
      title={isCancelled ? 'Cancelled' : formatDuration(getFastDurationMs(fast, new Date()))}
      subtitle={`${formatFastTimes(fast)} · ${target}`}
      onPress={onPress}
    />
  );
}
