import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';

import type { Accent, ColorName } from '../styles/colors';
import { useTheme } from '../styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFontAssets = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or text carries the meaning. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconTileProps {
  name: IconName;
  accent: Accent;
  isLarge?: boolean;
}

export function IconTile({ name, accent, isLarge }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      className={`items-center justify-center ${isLarge ? 'h-20 w-20 rounded-[28px]' : 'h-10 w-10 rounded-tile'}`}
      style={{ backgroundColor: colors[`${accent}Tint`] }}
    >
      <Icon name={name} size={isLarge ? 42 : 22} color={`${accent}Text`} />
    </View>
  );
}
