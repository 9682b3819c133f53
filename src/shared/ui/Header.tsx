import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Displayed below the title row. */
  children?: ReactNode;
  /** Extra height at the bottom, for a card that overlaps the header. */
  overlapHeight?: number;
}

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="arrow-left" label="Back" tone="header" onPress={navigation.goBack} />;
}

export function Header({
  title,
  subtitle,
  hasBackButton,
  actions,
  children,
  overlapHeight = 0,
}: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <Gradient
      className="gap-3 rounded-b-sheet px-5"
      style={{ paddingTop: insets.top + 8, paddingBottom: 16 + overlapHeight }}
    >
      <View className="min-h-[52px] flex-row items-center gap-3">
        {hasBackButton && <BackButton />}
        <View className="flex-1">
          <Text role="heading" variant="title" color="onHeader" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text color="onHeader" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions}
      </View>
      {children}
    </Gradient>
  );
}
