import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart as ChartKitBarChart } from 'react-native-chart-kit';
import { useTheme } from '../context/ThemeContext';
import { spacing } from '../theme';
import { AppText } from './AppText';

// Chart-kit's geometry: a bar is 32 points × `barPercentage` wide and starts half a bar into its
// slot, so the last bar needs an empty slot after it. Bars use three quarters of the height.
const CHART_KIT_BAR_WIDTH = 32;
const CHART_KIT_PLOT_FRACTION = 0.75;

const BAR_WIDTH_FRACTION = 0.86;
const MAX_BAR_WIDTH = 72;
const LABEL_WIDTH = 44;
/** Keeps a zero visible as a sliver. */
const MIN_BAR_FRACTION = 0.03;

export interface ChartBar {
  label: string;
  value: number;
  /** The bar's period and value in words. */
  accessibilityLabel: string;
}

interface BarChartProps {
  bars: readonly ChartBar[];
  /** The height of the bars, without the labels. */
  height?: number;
  /** Defaults to the last bar. */
  highlightedIndex?: number;
  onBarPress?: (index: number) => void;
}

function Bars({
  bars,
  width,
  height,
  highlightedIndex,
}: Pick<BarChartProps, 'bars' | 'highlightedIndex'> & { width: number; height: number }) {
  const { colors } = useTheme();
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const largestValue = Math.max(...bars.map(bar => Math.abs(bar.value)));
  const data = bars.map(({ value }) =>
    value < 0 ? value : Math.max(value, largestValue * MIN_BAR_FRACTION),
  );
  const barColors = bars.map(({ value }, index) => () => {
    if (value < 0) return colors.chartDanger;
    return index === highlightedIndex ? colors.chartPrimary : colors.chartSecondary;
  });
  return (
    <ChartKitBarChart
      data={{ labels: [], datasets: [{ data: [...data, 0], colors: barColors }] }}
      width={width + slotWidth}
      height={height / CHART_KIT_PLOT_FRACTION}
      yAxisLabel=""
      yAxisSuffix=""
      fromZero
      flatColor
      withCustomBarColorFromData
      withHorizontalLabels={false}
      withVerticalLabels={false}
      withInnerLines={false}
      showBarTops={false}
      chartConfig={{
        color: () => colors.chartPrimary,
        barPercentage: barWidth / CHART_KIT_BAR_WIDTH,
        barRadius: Math.min(6, barWidth / 3),
        backgroundGradientFromOpacity: 0,
        backgroundGradientToOpacity: 0,
      }}

      style={{ paddingTop: 0, paddingRight: 0, marginLeft: slotWidth / 2 - barWidth }}
    />
  );
}

export function BarChart({
  bars,
  height = 104,
  highlightedIndex = bars.length - 1,
  onBarPress,
}: BarChartProps) {
  const [width, setWidth] = useState(0);
  const labelInterval = width > 0 ? Math.ceil((bars.length * LABEL_WIDTH * 0.75) / width) : 1;
  const hasValues = bars.some(bar => bar.value !== 0);
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={[styles.plot, { height }]}>
        {width > 0 && hasValues && (
          <Bars bars={bars} width={width} height={height} highlightedIndex={highlightedIndex} />
        )}
      </View>
      <View style={styles.slots}>
        {bars.map((bar, index) => (
          <Pressable
            key={index}
            role={onBarPress ? 'button' : 'img'}
            aria-label={bar.accessibilityLabel}
            focusable={Boolean(onBarPress)}
            onPress={() => onBarPress?.(index)}
            style={[styles.slot, { paddingTop: height + spacing.xs }]}
          >
            {(bars.length - 1 - index) % labelInterval === 0 && (
              <AppText
                variant="tab"
                color="textMuted"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {bar.label}
              </AppText>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', left: 0, right: 0, overflow: 'hidden' },
  slots: { flexDirection: 'row' },
  slot: { flex: 1, minWidth: 0, alignItems: 'center' },
  label: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH },
});
