import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useTargetsForm } from '@/features/preferences/application/useTargets';
import { MEDICAL_DISCLAIMER, type WeightUnit } from '@/features/preferences/domain/settings';
import { NO_TARGETS, type Targets } from '@/features/preferences/domain/targets';
import { TargetFields } from '@/features/preferences/ui/components/TargetFields';
import type { ScreenProps } from '@/shared/navigation/routes';
import { Button } from '@/shared/ui/Button';
import { MarkdownText } from '@/shared/ui/MarkdownText';
import { Notice } from '@/shared/ui/Notice';

import { useCompleteOnboarding } from '../../application/useCompleteOnboarding';
import { AgeStep } from '../components/AgeStep';
import { StepLayout } from '../components/StepLayout';
import { WeightUnitCards } from '../components/WeightUnitCards';

/** Android's back button returns to the previous step instead of closing the app. */
function useStepNumber() {
  const [stepNumber, setStepNumber] = useState(1);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || stepNumber === 1) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepNumber(stepNumber - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepNumber]),
  );
  return [stepNumber, setStepNumber] as const;
}

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const [stepNumber, setStepNumber] = useStepNumber();
  const [targets, setTargets] = useState(NO_TARGETS);
  const [weightUnit, setWeightUnit] = useState<WeightUnit>('kg');
  const targetsForm = useTargetsForm(NO_TARGETS);
  const completeOnboarding = useCompleteOnboarding();

  const step = { stepNumber, onBack: () => setStepNumber(stepNumber - 1) };
  const acceptTargets = (acceptedTargets: Targets) => {
    setTargets(acceptedTargets);
    setStepNumber(3);
  };

  if (stepNumber === 1) return <AgeStep onConfirm={() => setStepNumber(2)} />;
  if (stepNumber === 2) {
    return (
      <StepLayout
        {...step}
        icon="bullseye-arrow"
        title="Any daily targets?"
        message="All optional, and easy to change later."
        footer={<Button label="Continue" onPress={targetsForm.handleSubmit(acceptTargets)} />}
      >
        <Button
          label="Restore from a backup"
          variant="text"
          icon="backup-restore"
          className="-mb-2 -mt-5"
          onPress={() => navigation.navigate('Restore')}
        />
        <TargetFields control={targetsForm.control} />
        <Button label="Skip for now" variant="text" onPress={() => acceptTargets(NO_TARGETS)} />
      </StepLayout>
    );
  }
  if (stepNumber === 3) {
    return (
      <StepLayout
        {...step}
        icon="scale-bathroom"
        title="Kilograms or pounds?"
        message="Only used if you choose to log your weight."
        footer={<Button label="Continue" onPress={() => setStepNumber(4)} />}
      >
        <WeightUnitCards value={weightUnit} onChange={setWeightUnit} />
      </StepLayout>
    );
  }
  return (
    <StepLayout
      {...step}
      icon="heart-pulse"
      title="Before you start"
      message="Two things worth knowing."
      footer={
        <Button
          label="I understand"
          isLoading={completeOnboarding.isPending}
          onPress={() => completeOnboarding.mutate({ targets, weightUnit })}
        />
      }
    >
      <MarkdownText>{MEDICAL_DISCLAIMER}</MarkdownText>
      <Notice accent="violet" icon="cellphone-lock">
        Your journal is only on this phone. Without a backup, a lost phone means a lost journal. You
        can make one in Settings.
      </Notice>
    </StepLayout>
  );
}
