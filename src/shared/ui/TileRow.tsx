import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MAX_FONT_SCALE_FOR_ROW = 1.4;

/** Columns of equal width, stacked when the text is too large for them. */
export function TileRow({ children }: { children: ReactNode }) {
  const isStacked = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_ROW;
  return (
    <View className={`gap-2.5 ${isStacked ? 'flex-col' : 'flex-row'}`}>
      {Children.map(children, (tile) => (
        <View className={isStacked ? '' : 'flex-1'}>{tile}</View>
      ))}
    </View>
  );
}
