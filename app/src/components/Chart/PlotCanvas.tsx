import { range } from 'd3-array';
import { Fragment, type ReactElement } from 'react';
import { Bar, CartesianChart, Line, Scatter } from 'victory-native';
import { PLOT_PADDING, type PlotProps } from './plot';

const BAR_CORNERS = { topLeft: 3, topRight: 3 };
const BAR_WIDTH_FRACTION = 0.8;
const MAX_BAR_WIDTH = 44;
const MAX_MARKED_POINT_COUNT = 30;

export default function PlotCanvas({ kind, pointCount, series, domain }: PlotProps): ReactElement {
  const data: Record<string, number | null>[] = range(pointCount).map(x => ({
    x,
    ...Object.fromEntries(series.map(({ values }, index) => [index, values[x] ?? null])),
  }));
  return (
    <CartesianChart
      data={data as Record<string, number>[]}
      xKey="x"
      yKeys={range(series.length).map(String)}
      domain={{ x: [-0.5, pointCount - 0.5], y: domain }}
      padding={{ top: PLOT_PADDING, bottom: PLOT_PADDING }}
      yAxis={[{ lineWidth: 0, labelOffset: 0 }]}
      // Unlike children, this is not clipped, so points at the ends of the axis stay whole.
      renderOutside={({ points, chartBounds, canvasSize }) =>
        series.map(({ color, shape }, index) => {
          const marks = { points: points[index] ?? [], color };
          const barWidth = Math.min(
            MAX_BAR_WIDTH,
            (canvasSize.width / pointCount) * BAR_WIDTH_FRACTION,
          );
          return kind === 'bar' ? (
            <Bar
              key={index}
              {...marks}
              chartBounds={chartBounds}
              barWidth={barWidth}
              roundedCorners={BAR_CORNERS}
            />
          ) : (
            <Fragment key={index}>
              <Line {...marks} strokeWidth={2.5} strokeJoin="round" connectMissingData />
              <Scatter
                {...marks}
                radius={pointCount > MAX_MARKED_POINT_COUNT ? 2 : 4.5}
                shape={shape}
              />
            </Fragment>
          );
        })
      }
    >
      {() => null}
    </CartesianChart>
  );
}
