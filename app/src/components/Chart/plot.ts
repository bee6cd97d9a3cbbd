import { nice, range, ticks } from 'd3-array';
import type { ScatterShape } from 'victory-native';

export const PLOT_HEIGHT = 148;
export const COMPACT_PLOT_HEIGHT = 76;
/** Room for a point's radius and half a tick label, above and below the value range. */
export const PLOT_PADDING = 9;
const TICK_COUNT = 4;
/** victory-native rounds any domain to this tick count. The grid must use that same domain. */
const CANVAS_TICK_COUNT = 10;

export type Domain = [min: number, max: number];

export interface PlotSeries {
  /** One value per x position. Null leaves a position empty. */
  values: (number | null)[];
  color: string;
  shape?: ScatterShape;
}

export interface PlotProps {
  kind: 'line' | 'bar';
  pointCount: number;
  series: PlotSeries[];
  domain: Domain;
}

export interface ValueAxis {
  domain: Domain;
  tickValues: number[];
}

/** Returns an axis with round ends that spans 0 to 1, every value and `minimumDomain`. */
export function computeValueAxis(values: (number | null)[], minimumDomain?: Domain): ValueAxis {
  const numbers = [0, 1, ...(minimumDomain ?? []), ...values.filter(value => value !== null)];
  const tickDomain = nice(Math.min(...numbers), Math.max(...numbers), TICK_COUNT);
  const tickValues = ticks(...tickDomain, TICK_COUNT);
  const domain = nice(...tickDomain, CANVAS_TICK_COUNT);
  return {
    domain,
    tickValues: numbers.every(Number.isInteger) ? tickValues.filter(Number.isInteger) : tickValues,
  };
}

/** The distance of `value` from the top of the plot. */
export function getValueOffset(
  value: number,
  [min, max]: Domain,
  plotHeight: number = PLOT_HEIGHT,
): number {
  return PLOT_PADDING + ((max - value) / (max - min)) * (plotHeight - 2 * PLOT_PADDING);
}

/** The index of the point nearest to `x`. Each point has an equal share of `plotWidth`. */
export function findPointIndex(x: number, plotWidth: number, pointCount: number): number {
  return Math.min(pointCount - 1, Math.max(0, Math.floor((x / plotWidth) * pointCount)));
}

/** Returns at most `maxLabelCount` evenly spaced indexes, and how many points each label spans. */
export function selectLabelIndexes(
  pointCount: number,
  maxLabelCount: number,
): { indexes: number[]; step: number } {
  const step = Math.ceil(pointCount / Math.max(1, maxLabelCount));
  const margin = Math.floor((step - 1) / 2);
  return { indexes: range(margin, pointCount - margin, step), step };
}
