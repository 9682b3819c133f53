import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import type { Accent } from '../styles/colors';

interface StateViewProps {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty, error, offline or locked state. It fills the space that is available. */
export function StateView({ icon, accent = 'primary', title, message, children }: StateViewProps) {
  return (
    <View className="grow gap-2">
      <View className="grow items-center justify-center gap-2 px-4 py-5">
        <IconTile name={icon} accent={accent} isLarge />
        <Text role="heading" variant="title" className="pt-3 text-center">
          {title}
        </Text>
        <Text color="textSecondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
