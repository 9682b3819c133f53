import { format } from 'date-fns/format';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Svg, { Path } from 'react-native-svg';

import { useAppNavigation } from '@/shared/navigation/routes';
import { useTheme } from '@/shared/styles/theme';
import { Text } from '@/shared/ui/Text';
import { parseLocalDate, type LocalDate } from '@/shared/utils/dates';
import { formatDate } from '@/shared/utils/formatDate';
import { formatNumber } from '@/shared/utils/formatNumber';

const PLOT_HEIGHT = 120;
const PLOT_TOP = 4;
const BAR_WIDTH_FRACTION = 0.62;
/** A hexadecimal alpha suffix for a colour token. */
const FADED_ALPHA = '59';
const MAX_FONT_SCALE = 1.3;

interface ChartDay {
  date: LocalDate;
  /** Null when nothing was logged. */
  value: number | null;
  target: number | null;
  isFaded: boolean;
}

interface WeekChartProps {
  /** The spoken summary. */
  label: string;
  unit: string;
  color: 'primary' | 'cyan';
  days: ChartDay[];
}

function BarPlot({ label, color, days, width }: Omit<WeekChartProps, 'unit'> & { width: number }) {
  const { colors } = useTheme();
  const columnWidth = width / days.length;
  const spacing = columnWidth * (1 - BAR_WIDTH_FRACTION);
  const maxValue = Math.max(1, ...days.flatMap(({ value, target }) => [value ?? 0, target ?? 0]));
  // One segment per day, because a target can change during the week.
  const targetPath = days
    .map(({ target }, index) =>
      target === null
        ? ''
        : `M${index * columnWidth} ${PLOT_TOP + PLOT_HEIGHT * (1 - target / maxValue)}h${columnWidth}`,
    )
    .join('');
  return (
    <View accessible role="figure" aria-label={label} className="flex-1 overflow-hidden">
      {/* Padding replaces `initialSpacing`, which BarChart sets on two nested views. */}
      <View style={{ paddingTop: PLOT_TOP, paddingLeft: spacing / 2 }}>
        <BarChart
          data={days.map(({ value, isFaded }) => ({
            value: value ?? 0,
            frontColor: colors[color] + (isFaded ? FADED_ALPHA : ''),
          }))}
          width={width}
          height={PLOT_HEIGHT}
          maxValue={maxValue}
          barWidth={columnWidth - spacing}
          barBorderRadius={8}
          spacing={spacing}
          initialSpacing={0}
          endSpacing={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          yAxisExtraHeight={0}
          xAxisThickness={0}
          hideAxesAndRules
          disablePress
          disableScroll
        />
      </View>
      <Svg width={width} height={PLOT_TOP + PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path
          d={targetPath}
          stroke={colors.textMuted}
          strokeWidth={1.5}
          strokeDasharray={[columnWidth / 10, columnWidth / 10]}
        />
      </Svg>
    </View>
  );
}

function DayLabel({ day: { date, value, target }, unit }: { day: ChartDay; unit: string }) {
  const navigation = useAppNavigation();
  const targetText = target === null ? '' : ` of ${formatNumber(target)}`;
  const status = value === null ? 'nothing logged' : `${formatNumber(value)}${targetText} ${unit}`;
  return (
    <Pressable
      role="button"
      aria-label={`${formatDate(date, 'long')}, ${status}`}
      onPress={() => navigation.navigate('Day', { date })}
      className="min-h-11 flex-1 items-center justify-center active:opacity-60"
    >
      <Text variant="caption" weight="medium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {format(parseLocalDate(date), 'EEEEE')}
      </Text>
      <Text
        variant="tab"
        weight="regular"
        color="textMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value === null ? '–' : formatNumber(value)}
      </Text>
    </Pressable>
  );
}

/** A bar for each day, with a dashed line at that day's target. A day's label opens the day. */
export function WeekChart({ unit, ...plotProps }: WeekChartProps) {
  const [width, setWidth] = useState(0);
  return (
    <View className="-mx-1.5 -mb-2">
      <View
        testID="week-chart-plot"
        style={{ height: PLOT_TOP + PLOT_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <BarPlot {...plotProps} width={width} />}
      </View>
      <View className="flex-row pt-1">
        {plotProps.days.map((day) => (
          <DayLabel key={day.date} day={day} unit={unit} />
        ))}
      </View>
    </View>
  );
}
