import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { HeroCard } from '@/shared/ui/Card';
import { FieldError } from '@/shared/ui/TextField';

import { TimerRing } from './FastTimer';
import { InstantField } from './InstantField';
import { TargetPicker } from './TargetPicker';
import type { FastPlan } from '../../application/useFastActions';
import type { Refusal } from '../../domain/fastRefusals';
import { formatTarget } from '../../domain/formatFast';

interface StartFastCardProps {
  defaultTargetHours: number | null;
  isSaving: boolean;
  onStart: (plan: FastPlan, onRefused: (refusal: Refusal) => void) => void;
}

export function StartFastCard({ defaultTargetHours, isSaving, onStart }: StartFastCardProps) {
  const [changes, setChanges] = useState<Partial<FastPlan>>({});
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const plan = { startAt: null, targetHours: defaultTargetHours, ...changes };
  const changePlan = (change: Partial<FastPlan>) => {
    setChanges({ ...changes, ...change });
    setRefusal(null);
  };
  return (
    <HeroCard className="gap-2">
      <View className="items-center pb-1">
        <TimerRing
          label="Not fasting"
          title="Not fasting"
          elapsedMs={0}
          caption={formatTarget(plan.targetHours)}
          fraction={0}
        />
      </View>
      <TargetPicker
        value={plan.targetHours}
        onChange={(targetHours) => changePlan({ targetHours })}
      />
      <InstantField
        label="Start"
        value={plan.startAt}
        onChange={(startAt) => changePlan({ startAt })}
      />
      {refusal && <FieldError>{refusal}</FieldError>}
      <Button label="Start fast" isLoading={isSaving} onPress={() => onStart(plan, setRefusal)} />
    </HeroCard>
  );
}
