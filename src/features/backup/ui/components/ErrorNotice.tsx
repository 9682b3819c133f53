import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import type { ErrorMessage } from '../backupMessages';

export function ErrorNotice({ title, message }: ErrorMessage) {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );
  return (
    <View role="alert" className="flex-row gap-2.5 rounded-tile bg-dangerTint p-3">
      <Icon name="alert-circle-outline" color="danger" />
      <View className="flex-1">
        <Text variant="label" color="danger">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
    </View>
  );
}
