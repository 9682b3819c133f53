import {
  useSaveTargets,
  useTargets,
  useTargetsForm,
} from '@/features/preferences/application/useTargets';
import type { Targets } from '@/features/preferences/domain/targets';
import { TargetFields } from '@/features/preferences/ui/components/TargetFields';
import { useDiscardGuard } from '@/shared/navigation/useDiscardGuard';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { QueryView } from '@/shared/ui/QueryView';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/Toast';
import { useToday } from '@/shared/utils/useToday';

function TargetsForm({ initialTargets }: { initialTargets: Targets }) {
  const { control, formState, handleSubmit } = useTargetsForm(initialTargets);
  const saveTargets = useSaveTargets();
  const closeScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((targets) =>
    saveTargets.mutate(targets, {
      onSuccess() {
        showToast('Targets saved');
        closeScreen();
      },
    }),
  );
  return (
    <ScrollBody
      footer={
        <Button label="Save targets" isLoading={saveTargets.isPending} onPress={submitForm} />
      }
    >
      <Card className="p-4">
        <TargetFields control={control} />
      </Card>
      <Notice icon="calendar-arrow-right">
        Changes apply from today. Earlier days keep the targets they had.
      </Notice>
    </ScrollBody>
  );
}

export function TargetsScreen() {
  const query = useTargets(useToday());
  return (
    <Screen>
      <Header title="Daily targets" subtitle="Leave blank any you don’t want" hasBackButton />
      {query.data ? (
        <TargetsForm initialTargets={query.data} />
      ) : (
        <ScrollBody>
          <QueryView query={query}>{() => null}</QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}
