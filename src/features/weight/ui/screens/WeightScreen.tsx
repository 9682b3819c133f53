import { format } from 'date-fns/format';
import { useState } from 'react';

import { useSettings } from '@/features/preferences/application/useSettings';
import { Button } from '@/shared/ui/Button';
import { HeroCard } from '@/shared/ui/Card';
import { HistoryScreen } from '@/shared/ui/HistoryScreen';
import { ListRow } from '@/shared/ui/ListRow';
import { QueryView } from '@/shared/ui/QueryView';
import { StateView } from '@/shared/ui/StateView';
import { Text } from '@/shared/ui/Text';
import { parseLocalDate } from '@/shared/utils/dates';
import { getRelativeDayName } from '@/shared/utils/formatDate';
import { useToday } from '@/shared/utils/useToday';

import { useWeightHistory } from '../../application/useWeights';
import { formatWeight, type WeightEntry } from '../../domain/weight';
import { WeightChartCard } from '../components/WeightChartCard';
import { WeightSheet, type WeightSheetTarget } from '../components/WeightSheet';

export function WeightScreen() {
  const today = useToday();
  const { weightUnit } = useSettings();
  const history = useWeightHistory();
  const [sheetTarget, setSheetTarget] = useState<WeightSheetTarget | null>(null);

  const renderRow = (entry: WeightEntry) => (
    <ListRow
      title={getRelativeDayName(entry.date) ?? format(parseLocalDate(entry.date), 'EEEE d')}
      trailing={
        <Text variant="label" weight="semibold">
          {formatWeight(entry.kg, weightUnit)}
        </Text>
      }
      onPress={() => setSheetTarget(entry)}
    />
  );

  return (
    <>
      <HistoryScreen
        header={{ title: 'Weight', hasBackButton: true }}
        items={history.query.data ?? []}
        getDate={(entry) => entry.date}
        renderRow={renderRow}
        onEndReached={history.loadMore}
        footer={
          <Button label="Add weight" icon="plus" onPress={() => setSheetTarget({ date: today })} />
        }
      >
        <QueryView query={history.query}>
          {([latestEntry]) =>
            latestEntry ? (
              <WeightChartCard latestEntry={latestEntry} unit={weightUnit} />
            ) : (
              <HeroCard>
                <StateView
                  icon="scale-bathroom"
                  accent="blue"
                  title="No entries yet"
                  message="Add your weight whenever it suits you. The chart smooths out the daily ups and downs."
                />
              </HeroCard>
            )
          }
        </QueryView>
      </HistoryScreen>
      {sheetTarget && <WeightSheet target={sheetTarget} onClose={() => setSheetTarget(null)} />}
    </>
  );
}
