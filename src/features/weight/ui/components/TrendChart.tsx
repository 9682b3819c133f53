import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import type { WeightUnit } from '@/features/preferences/domain/settings';
import { useTheme } from '@/shared/styles/theme';
import { textVariants } from '@/shared/styles/typography';
import { Text } from '@/shared/ui/Text';
import { formatDate } from '@/shared/utils/formatDate';
import { formatCount, formatNumber } from '@/shared/utils/formatNumber';

import { convertFromKg, formatWeight } from '../../domain/weight';
import { getValueAxis, type ChartPoint, type WeightChart } from '../../domain/weightChart';

export const CHART_HEIGHT = 190;
const PLOT_HEIGHT = 140;
/** The page gutter and the card padding, on both sides. */
const HORIZONTAL_INSET = 64;
const AXIS_LABEL_WIDTH = 32;
/** Keeps a dot at either end from being clipped. */
const PLOT_PADDING = 6;
const MAX_LARGE_DOT_COUNT = 31;

function describeChart({ points, axisDates }: WeightChart, unit: WeightUnit): string {
  const weights = points.map(({ kg }) => kg);
  const [startDate, , endDate] = axisDates.map((date) => formatDate(date, 'medium'));
  const lowest = formatWeight(Math.min(...weights), unit);
  const highest = formatWeight(Math.max(...weights), unit);
  return `Weight chart from ${startDate} to ${endDate}: ${formatCount(points.length, 'point')} between ${lowest} and ${highest}`;
}

interface TrendChartProps {
  /** Must have at least one point. */
  chart: WeightChart;
  unit: WeightUnit;
}

/** Entries as dots around the smoothed trend line, spaced by date. */
export const TrendChart = memo(function TrendChart({ chart, unit }: TrendChartProps) {
  const { colors } = useTheme();
  const width = useWindowDimensions().width - HORIZONTAL_INSET - AXIS_LABEL_WIDTH;
  const { points } = chart;
  const axis = getValueAxis(
    points.flatMap(({ kg, trendKg }) => [kg, trendKg]).map((kg) => convertFromKg(kg, unit)),
  );
  const offsets = points.map(({ position }) => position * (width - 2 * PLOT_PADDING));
  const createSeries = (field: keyof Omit<ChartPoint, 'position'>) =>
    points.map((point, index) => ({
      value: convertFromKg(point[field], unit) - axis.min,
      // The library's spacing is the distance to the next point.
      spacing: (offsets[index + 1] ?? offsets[index] ?? 0) - (offsets[index] ?? 0),
    }));

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(chart, unit)}
      className="justify-end"
      style={{ height: CHART_HEIGHT }}
    >
      <LineChart
        data={createSeries('trendKg')}
        color1={colors.blue}
        thickness1={3}
        strokeLinecap1="round"
        hideDataPoints1
        areaChart1
        startFillColor1={colors.blue}
        endFillColor1={colors.blue}
        startOpacity1={0.16}
        endOpacity1={0.03}
        data2={createSeries('kg')}
        color2="transparent"
        dataPointsColor2={colors.blueText}
        dataPointsRadius2={points.length > MAX_LARGE_DOT_COUNT ? 1.5 : 3}
        width={width}
        height={PLOT_HEIGHT}
        initialSpacing={PLOT_PADDING + (offsets[0] ?? 0)}
        endSpacing={PLOT_PADDING}
        disableScroll
        maxValue={axis.step * axis.sectionCount}
        noOfSections={axis.sectionCount}
        yAxisLabelTexts={Array.from({ length: axis.sectionCount + 1 }, (_, index) =>
          formatNumber(axis.min + index * axis.step),
        )}
        yAxisLabelWidth={AXIS_LABEL_WIDTH}
        yAxisTextStyle={{ ...textVariants.tab, color: colors.textMuted }}
        // A larger label would be truncated to the axis width.
        allowFontScaling={false}
        yAxisThickness={0}
        xAxisColor={colors.border}
        xAxisLabelsHeight={0}
        rulesColor={colors.border}
        rulesType="solid"
        rulesLength={width}
        xAxisLength={width}
      />
      <View className="flex-row justify-between" style={{ paddingLeft: AXIS_LABEL_WIDTH }}>
        {chart.axisDates.map((date) => (
          <Text key={date} variant="tab" color="textMuted" maxFontSizeMultiplier={1.1}>
            {formatDate(date, 'short')}
          </Text>
        ))}
      </View>
    </View>
  );
});
