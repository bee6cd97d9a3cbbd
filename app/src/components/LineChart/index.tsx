import type { ReactElement } from 'react';
import { resolveColor, useTheme, type ColorName } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { Chart, type ChartOptions } from '../Chart';
import { Column } from '../Layout';
import { Legend, POINT_SHAPES } from './Legend';

const SERIES_COLORS: ColorName[] = ['info', 'caution', 'right', 'marked', 'teal', 'wrong'];

export interface LineSeries {
  label: string;
  /** One value per entry of `xLabels`, or null where the series has none. */
  values: (number | null)[];
  color?: ColorName;
}

interface LineChartProps extends ChartOptions {
  xLabels: string[];
  series: LineSeries[];
  /** Longer names for the touched point. Defaults to `xLabels`. */
  pointTitles?: string[];
}

export function LineChart({
  xLabels,
  series,
  pointTitles = xLabels,
  formatValue = formatNumber,
  ...options
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const plotSeries = series.map(({ label, values, color }, index) => ({
    label,
    values,
    color: resolveColor(colors, color ?? SERIES_COLORS[index] ?? 'neutral'),
    shape: POINT_SHAPES[index] ?? 'circle',
  }));
  const points = pointTitles.map((title, index) => ({
    title,
    lines: series.flatMap(({ label, values }) => {
      const value = values[index];
      return typeof value === 'number' ? [`${label} ${formatValue(value)}`] : [];
    }),
  }));
  return (
    <Column>
      <Chart
        {...options}
        kind="line"
        series={plotSeries}
        xLabels={xLabels}
        points={points}
        formatValue={formatValue}
      />
      {series.length > 1 && <Legend entries={plotSeries} />}
    </Column>
  );
}
