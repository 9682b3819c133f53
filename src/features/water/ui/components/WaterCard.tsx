import { View } from 'react-native';

import { useSettings } from '@/features/preferences/application/useSettings';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Quantity } from '@/shared/ui/Quantity';
import type { LocalDate } from '@/shared/utils/dates';
import { formatNumber } from '@/shared/utils/formatNumber';
import { triggerHaptic } from '@/shared/utils/haptics';

import { useAddWater, useRemoveLatestWater, useWaterTotal } from '../../application/useWater';

const MAX_SEGMENT_COUNT = 12;

interface WaterProgressProps {
  totalMl: number;
  targetMl: number;
  glassMl: number;
}

/** One segment for each glass, or a continuous bar when the segments would be too narrow. */
function WaterProgress({ totalMl, targetMl, glassMl }: WaterProgressProps) {
  const segmentCount = Math.ceil(targetMl / glassMl);
  if (segmentCount > MAX_SEGMENT_COUNT)
    return <ProgressBar label="Water" fraction={totalMl / targetMl} color="cyan" />;
  return (
    <View className="flex-row gap-1">
      {Array.from({ length: segmentCount }, (_, index) => {
        const isFilled = totalMl >= Math.min(targetMl, (index + 1) * glassMl);
        return (
          <View
            key={index}
            className={`h-2 flex-1 rounded-full ${isFilled ? 'bg-cyan' : 'bg-surfaceInset'}`}
          />
        );
      })}
    </View>
  );
}

export function WaterCard({ date, targetMl }: { date: LocalDate; targetMl: number | null }) {
  const { glassMl } = useSettings();
  const totalMl = useWaterTotal(date).data ?? 0;
  const addWater = useAddWater();
  const removeWater = useRemoveLatestWater();
  return (
    <Card className="flex-row items-center gap-2.5 p-3">
      <IconTile name="water-outline" accent="cyan" />
      <View className="flex-1 gap-1.5 pr-1">
        <Quantity
          value={formatNumber(totalMl)}
          unit={targetMl === null ? 'ml water' : `of ${formatNumber(targetMl)} ml`}
        />
        {targetMl !== null && (
          <WaterProgress totalMl={totalMl} targetMl={targetMl} glassMl={glassMl} />
        )}
      </View>
      <IconButton
        icon="minus"
        label="Remove the last glass of water"
        isDisabled={totalMl === 0}
        onPress={() => removeWater.mutate(date, { onSuccess: triggerHaptic })}
      />
      <IconButton
        icon="plus"
        label={`Add ${formatNumber(glassMl)} ml of water`}
        tone="tint"
        onPress={() => addWater.mutate({ date, ml: glassMl }, { onSuccess: triggerHaptic })}
      />
    </Card>
  );
}
