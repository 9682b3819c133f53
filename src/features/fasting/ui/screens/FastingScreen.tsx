import { useState } from 'react';

import { HistoryScreen } from '@/shared/ui/HistoryScreen';
import { QueryView } from '@/shared/ui/QueryView';
import { Text } from '@/shared/ui/Text';
import { toLocalDate } from '@/shared/utils/dates';

import { useFastActions } from '../../application/useFastActions';
import { useActiveFast, usePastFasts } from '../../application/useFasts';
import type { Fast } from '../../domain/fast';
import { formatTarget } from '../../domain/formatFast';
import { ActiveFastCard } from '../components/ActiveFastCard';
import { FastRow } from '../components/FastRow';
import { FastSheet } from '../components/FastSheet';
import { StartFastCard } from '../components/StartFastCard';

export function FastingScreen() {
  const activeFast = useActiveFast();
  const history = usePastFasts();
  const actions = useFastActions();
  const [editedFast, setEditedFast] = useState<Fast | null>(null);
  const pastFasts = history.query.data ?? [];
  const subtitle = activeFast.data
    ? formatTarget(activeFast.data.targetHours)
    : 'Open, or with a target';

  return (
    <>
      <HistoryScreen
        header={{ title: 'Fasting', subtitle, hasBackButton: true }}
        items={pastFasts}
        getDate={(fast) => toLocalDate(new Date(fast.startAt))}
        renderRow={(fast) => <FastRow fast={fast} onPress={() => setEditedFast(fast)} />}
        onEndReached={history.loadMore}
      >
        <QueryView query={activeFast}>
          {(fast) =>
            fast ? (
              <ActiveFastCard
                fast={fast}
                isSaving={actions.isSaving}
                onEdit={setEditedFast}
                onEnd={actions.endFast}
                onCancel={actions.cancelFast}
              />
            ) : (
              <StartFastCard
                defaultTargetHours={pastFasts[0]?.targetHours ?? null}
                isSaving={actions.isSaving}
                onStart={actions.startFast}
              />
            )
          }
        </QueryView>
        <QueryView query={history.query} skeletonRowCount={2}>
          {(fasts) =>
            fasts.length === 0 && (
              <Text color="textMuted" className="px-4 pt-3 text-center">
                Fasts that you end will be listed here.
              </Text>
            )
          }
        </QueryView>
      </HistoryScreen>
      {editedFast && <FastSheet fast={editedFast} onClose={() => setEditedFast(null)} />}
    </>
  );
}
