import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import type { AddFoodTab } from '@/shared/navigation/routes';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

const TABS: { tab: AddFoodTab; label: string; icon: IconName; isAi?: boolean }[] = [
  { tab: 'search', label: 'Search', icon: 'magnify' },
  { tab: 'barcode', label: 'Barcode', icon: 'barcode-scan' },
  { tab: 'manual', label: 'Manual', icon: 'pencil-outline' },
  { tab: 'saved', label: 'Saved', icon: 'bookmark-outline' },
  { tab: 'describe', label: 'Describe', icon: 'text', isAi: true },
  { tab: 'photo', label: 'Photo', icon: 'camera-outline', isAi: true },
  { tab: 'label', label: 'Label', icon: 'text-box-search-outline', isAi: true },
];

function AiBadge() {
  return (
    <View className="absolute -right-1.5 -top-1.5 rounded-full bg-onHeader px-1.5">
      <Text
        variant="tab"
        weight="semibold"
        color="background"
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: 9 }}
      >
        AI
      </Text>
    </View>
  );
}

interface MethodTabsProps {
  /** Defaults to every tab. */
  visibleTabs?: AddFoodTab[];
  selectedTab: AddFoodTab;
  onSelect: (tab: AddFoodTab) => void;
}

export function MethodTabs({ visibleTabs, selectedTab, onSelect }: MethodTabsProps) {
  const { fontScale } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  // On a narrow phone, a button in another tab can select a tab that is scrolled out of view.
  useEffect(() => {
    if (selectedTab === 'label') scrollView.current?.scrollToEnd({ animated: false });
    if (selectedTab === 'search') scrollView.current?.scrollTo({ x: 0, animated: false });
  }, [selectedTab]);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -mt-2"
      contentContainerClassName={`grow px-3.5 pt-2 ${visibleTabs ? 'gap-2' : 'justify-between'}`}
    >
      {TABS.filter(({ tab }) => visibleTabs?.includes(tab) ?? true).map(
        ({ tab, label, icon, isAi }) => {
          const isSelected = tab === selectedTab;
          return (
            <Pressable
              key={tab}
              role="tab"
              aria-label={isAi ? `${label}, AI` : label}
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              className={`min-w-[51px] items-center gap-1 active:opacity-60 ${fontScale > 1 ? 'px-1.5' : 'px-px'}`}
            >
              <View
                className={`h-11 w-11 items-center justify-center rounded-tile ${isSelected ? 'bg-headerSelected' : 'bg-headerOverlay'}`}
              >
                <Icon name={icon} color={isSelected ? 'onPrimary' : 'onHeader'} />
                {isAi && <AiBadge />}
              </View>
              <Text
                variant="tab"
                weight={isSelected ? 'semibold' : 'medium'}
                color="onHeader"
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Text>
            </Pressable>
          );
        },
      )}
    </ScrollView>
  );
}
