import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { DateTimeChip } from './DateTimeChip';
import { Text } from './Text';

/** A form row: `title`, then the chip that opens the picker. */
export function DateTimeRow(props: ComponentProps<typeof DateTimeChip>) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text aria-hidden variant="label">
        {props.title}
      </Text>
      <DateTimeChip {...props} />
    </View>
  );
}
