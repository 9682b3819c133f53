import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/shared/styles/theme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Notice } from '@/shared/ui/Notice';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

import type { BackupProgress, BackupStep } from '../../domain/backupProgress';

const STEP_LABELS: Record<BackupStep, string> = {
  readJournal: 'Reading your journal',
  compress: 'Packing it into one file',
  deriveKey: 'Making a key from your passphrase',
  encrypt: 'Encrypting',
  decrypt: 'Decrypting',
  validate: 'Checking every entry',
};

const STATUS_LABELS = { done: 'done', running: 'in progress', waiting: 'not started' };
type StepStatus = keyof typeof STATUS_LABELS;

function getStepStatus(index: number, currentIndex: number): StepStatus {
  if (index === currentIndex) return 'running';
  return index < currentIndex ? 'done' : 'waiting';
}

function StatusIcon({ status }: { status: StepStatus }) {
  const { colors } = useTheme();
  // The native indicator keeps turning while the cipher blocks JavaScript.
  if (status === 'running') return <ActivityIndicator aria-hidden color={colors.primaryText} />;
  return status === 'done' ? (
    <Icon name="check-circle" color="primaryText" />
  ) : (
    <Icon name="circle-outline" color="textMuted" />
  );
}

interface ProgressBodyProps {
  title: string;
  steps: readonly BackupStep[];
  progress: BackupProgress | null;
  onCancel: () => void;
}

export function ProgressBody({ title, steps, progress, onCancel }: ProgressBodyProps) {
  const currentIndex = progress ? steps.indexOf(progress.step) : 0;
  return (
    <ScrollBody footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <Card className="gap-4 p-4">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <ProgressBar
          label={title}
          fraction={(currentIndex + (progress?.fraction ?? 0)) / steps.length}
        />
        {steps.map((step, index) => {
          const status = getStepStatus(index, currentIndex);
          return (
            <View key={step} className="flex-row items-center gap-3">
              <View className="h-6 w-6 items-center justify-center">
                <StatusIcon status={status} />
              </View>
              <Text
                accessibilityHint={STATUS_LABELS[status]}
                weight={status === 'running' ? 'medium' : 'regular'}
                color={status === 'waiting' ? 'textMuted' : 'text'}
                className="flex-1"
              >
                {STEP_LABELS[step]}
              </Text>
            </View>
          );
        })}
      </Card>
      <Notice icon="timer-sand">
        Keep Platenote open. Making the key can take half a minute: it is slow on purpose, so that
        your passphrase is hard to guess.
      </Notice>
    </ScrollBody>
  );
}
