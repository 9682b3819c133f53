import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Accent } from '../styles/colors';
import { useTheme } from '../styles/theme';

interface NoticeProps {
  children: string;
  icon?: IconName;
  accent?: Accent;
}

export function Notice({
  children,
  icon = 'information-outline',
  accent = 'primary',
}: NoticeProps) {
  const { colors } = useTheme();
  return (
    <View
      className="flex-row items-center gap-2.5 rounded-tile px-3 py-2.5"
      style={{ backgroundColor: colors[`${accent}Tint`] }}
    >
      <Icon name={icon} size={20} color={`${accent}Text`} />
      <Text weight="medium" color={`${accent}Text`} className="flex-1" style={{ fontSize: 13 }}>
        {children}
      </Text>
    </View>
  );
}
