import { FlashList } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider, SectionTitle } from './Card';
import type { HeaderProps } from './Header';
import { CompactHeader, HeroSection, useCompactHeader } from './HeroScreen';
import { Footer, Screen, useContentBottomPadding } from './Screen';
import { getToday, parseLocalDate, type LocalDate } from '../utils/dates';

/** `January`, with the year unless it is the current one. */
function formatMonth(date: LocalDate): string {
  const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
  return format(parseLocalDate(date), isCurrentYear ? 'MMMM' : 'MMMM yyyy');
}

interface HistoryScreenProps<Item> {
  header: HeaderProps;
  /** The card that overlaps the header. */
  children: ReactNode;
  /** Newest first. */
  items: Item[];
  getDate: (item: Item) => LocalDate;
  renderRow: (item: Item) => ReactNode;
  onEndReached: () => void;
  footer?: ReactNode;
}

/** A HeroScreen that continues with a virtualized list, drawn as one card for each month. */
export function HistoryScreen<Item extends { id: string }>({
  header,
  children,
  items,
  getDate,
  renderRow,
  onEndReached,
  footer,
}: HistoryScreenProps<Item>) {
  const { isCompact, handleScroll } = useCompactHeader();
  const paddingBottom = useContentBottomPadding(Boolean(footer));
  const getMonth = (item: Item | undefined) => item && getDate(item).slice(0, 7);

  const renderItem = ({ item, index }: { item: Item; index: number }) => {
    const isFirst = getMonth(items[index - 1]) !== getMonth(item);
    const isLast = getMonth(items[index + 1]) !== getMonth(item);
    return (
      <View className="px-4">
        {isFirst && (
          <View className="py-2.5">
            <SectionTitle>{formatMonth(getDate(item))}</SectionTitle>
          </View>
        )}
        <View
          className={`bg-surface px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
        >
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </View>
    );
  };

  return (
    <Screen>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        ListHeaderComponent={<HeroSection header={header}>{children}</HeroSection>}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        onScroll={handleScroll}
        bounces={false}
        // A sheet opened from the header is a descendant of this list in the responder system.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
      />
      {isCompact && <CompactHeader title={header.title} hasBackButton={header.hasBackButton} />}
      {footer ? <Footer>{footer}</Footer> : null}
    </Screen>
  );
}
