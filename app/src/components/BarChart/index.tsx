import type { ReactElement } from 'react';
import { resolveColor, useTheme, type ColorName } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { Chart, type ChartOptions } from '../Chart';

export interface ChartBar {
  label: string;
  value: number;
  color?: ColorName;
  /** A longer name for the touched bar. Defaults to `label`. */
  title?: string;
}

interface BarChartProps extends ChartOptions {
  bars: ChartBar[];
  /** Emphasises and labels one bar, and greys the others. */
  highlight?: { index: number; label: string };
}

/** The label of the bar at `index` is wider than the bar, so it must clear both neighbours. */
function findLocalMaximum(bars: ChartBar[], index: number): number {
  return Math.max(...bars.slice(Math.max(0, index - 1), index + 2).map(bar => bar.value));
}

export function BarChart({
  bars,
  highlight,
  formatValue = formatNumber,
  ...options
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const highlightedBar = highlight && bars[highlight.index];
  const defaultColor = highlightedBar ? 'border' : 'info';
  const barColors = bars.map(bar =>
    bar === highlightedBar ? 'primary' : (bar.color ?? defaultColor),
  );
  // A series has one colour, so the bars are grouped by theirs.
  const series = [...new Set(barColors)].map(color => ({
    color: resolveColor(colors, color),
    values: bars.map((bar, index) => (barColors[index] === color ? bar.value : null)),
  }));
  return (
    <Chart
      {...options}
      kind="bar"
      series={series}
      xLabels={bars.map(bar => bar.label)}
      points={bars.map(bar => ({ title: bar.title ?? bar.label, lines: [formatValue(bar.value)] }))}
      annotation={
        highlightedBar && { ...highlight, value: findLocalMaximum(bars, highlight.index) }
      }
      formatValue={formatValue}
    />
  );
}
