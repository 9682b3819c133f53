import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/shared/ui/Gradient';
import { IconTile, type IconName } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Screen, ScrollBody } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

const STEP_COUNT = 4;

interface StepLayoutProps {
  stepNumber: number;
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
}

export function StepLayout({
  stepNumber,
  icon,
  title,
  message,
  footer,
  onBack,
  children,
}: StepLayoutProps) {
  const insets = useSafeAreaInsets();
  const progressLabel = `${stepNumber} of ${STEP_COUNT}`;
  return (
    <Screen>
      <Gradient className="px-5 pb-12" style={{ paddingTop: insets.top + 8 }}>
        <View className="min-h-12 flex-row items-center gap-3">
          {onBack && <IconButton icon="arrow-left" label="Back" tone="header" onPress={onBack} />}
          <View className="flex-1">
            <ProgressBar
              label={`Step ${progressLabel}`}
              fraction={stepNumber / STEP_COUNT}
              color="onHeader"
              trackColor="headerOverlay"
            />
          </View>
          <Text aria-hidden variant="caption" color="onHeader">
            {progressLabel}
          </Text>
        </View>
      </Gradient>
      <View className="-mt-8 flex-1 overflow-hidden rounded-t-sheet bg-surface">
        <ScrollBody footer={footer}>
          <View className="items-center gap-2 pb-3 pt-3">
            <IconTile name={icon} accent="primary" isLarge />
            <Text role="heading" variant="title" className="pt-2 text-center">
              {title}
            </Text>
            <Text color="textSecondary" className="text-center">
              {message}
            </Text>
          </View>
          <View className="gap-3 px-2">{children}</View>
        </ScrollBody>
      </View>
    </Screen>
  );
}
