import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';

import { useMealFlow } from '@/features/meals/application/useMealFlow';
import { getSelectedDate } from '@/features/today/application/selectedDate';
import { shadows } from '@/shared/styles/effects';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { getToday } from '@/shared/utils/dates';

const TAB_ICONS: Record<string, IconName> = {
  Today: 'home-outline',
  Journal: 'book-open-blank-variant-outline',
  Progress: 'chart-line',
  Settings: 'cog-outline',
};

interface TabButtonProps {
  name: string;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const color = isSelected ? 'primaryText' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pb-1 pt-2 active:opacity-60"
    >
      <View
        className={`h-8 w-14 items-center justify-center rounded-2xl ${isSelected ? 'bg-primaryTint' : 'bg-transparent'}`}
      >
        <Icon name={TAB_ICONS[name] ?? 'circle-outline'} color={color} />
      </View>
      <Text variant="tab" color={color} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { openAddFood } = useMealFlow();
  const isOnToday = state.routes[state.index]?.name === 'Today';
  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name}
      isSelected={index === state.index}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
      }}
    />
  ));
  return (
    <View
      className="border-t border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 4) }}
    >
      <View role="tablist" className="flex-row px-1">
        {tabs.slice(0, 2)}
        <View className="w-[70px]" />
        {tabs.slice(2)}
      </View>
      <Pressable
        role="button"
        aria-label="Add food"
        onPress={() => openAddFood({ date: isOnToday ? getSelectedDate() : getToday() })}
        className="absolute -top-3 h-[58px] w-[58px] items-center justify-center self-center rounded-full bg-primary active:bg-primaryStrong"
        style={shadows.action}
      >
        <Icon name="plus" size={30} color="onPrimary" />
      </Pressable>
    </View>
  );
}
