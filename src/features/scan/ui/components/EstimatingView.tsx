import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/shared/styles/theme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ScrollBody } from '@/shared/ui/Screen';
import { SkeletonRows } from '@/shared/ui/SkeletonRows';
import { Text } from '@/shared/ui/Text';

import { PhotoPreview } from './PhotoPreview';
import type { ScanInput } from '../../domain/scanInput';

const TITLE = 'Estimating…';

export function EstimatingView({ input, onCancel }: { input: ScanInput; onCancel: () => void }) {
  const { colors } = useTheme();

  useEffect(() => AccessibilityInfo.announceForAccessibility(TITLE), []);

  return (
    <ScrollBody>
      <Card className="gap-3 p-3.5">
        <View className="flex-row items-center gap-3">
          <View className="h-10 w-10 items-center justify-center rounded-tile bg-violetTint">
            <ActivityIndicator aria-hidden color={colors.violetText} />
          </View>
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {TITLE}
            </Text>
            <Text color="textSecondary" numberOfLines={3}>
              {input.photoUri ? 'You can check every value next.' : `“${input.text.trim()}”`}
            </Text>
          </View>
        </View>
        {/* Not in a footer, where the second tap of a double tap on Estimate would hit it. */}
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </Card>
      {input.photoUri ? <PhotoPreview uri={input.photoUri} /> : <SkeletonRows rowCount={3} />}
    </ScrollBody>
  );
}
