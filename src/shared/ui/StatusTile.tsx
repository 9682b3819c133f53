import { useWindowDimensions, View } from 'react-native';

import { PressableCard } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import type { Accent } from '../styles/colors';

const MIN_TEXT_WIDTH = 90;

interface StatusTileProps {
  /** What the tile is about. Screen readers say it before the value. */
  name: string;
  icon: IconName;
  accent: Accent;
  /** Without a value, the tile displays its name. */
  value?: string;
  caption: string;
  onPress: () => void;
}

/** Shares a row equally with other tiles, or fills a column. Narrow text wraps below the icon. */
export function StatusTile({ name, icon, accent, value, caption, onPress }: StatusTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <PressableCard
      label={`${name}: ${value ? `${value}, ` : ''}${caption}`}
      onPress={onPress}
      className="w-full shrink flex-row flex-wrap content-center items-center gap-2 py-3 pl-3 pr-2"
    >
      <IconTile name={icon} accent={accent} />
      <View className="flex-1" style={{ minWidth: MIN_TEXT_WIDTH * fontScale }}>
        <Text variant="label" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
          {value ?? name}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
    </PressableCard>
  );
}
