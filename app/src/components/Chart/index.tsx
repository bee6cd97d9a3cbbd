import { lazy, startTransition, Suspense, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAdapters } from '../../services/adapters';
import { spacing } from '../../theme';
import { ErrorBoundary } from '../ErrorBoundary';
import { Column, Divider, Row } from '../Layout';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import { GridLines, PointLabels, ValueLabels } from './Axes';
import {
  COMPACT_PLOT_HEIGHT,
  computeValueAxis,
  getValueOffset,
  PLOT_HEIGHT,
  PLOT_PADDING,
  type Domain,
  type PlotProps,
} from './plot';
import { PointList } from './PointList';
import { TouchReadout, type PointDescription } from './TouchReadout';

const ANNOTATION_WIDTH = 80;

const PlotCanvas = lazy(async () => {
  await getAdapters().chartEngine?.loadEngine();
  return import('./PlotCanvas');
});

export interface ChartOptions {
  /** What the chart shows, for screen readers. */
  label: string;
  formatValue?: (value: number) => string;
  /** The least that the value axis spans. */
  domain?: Domain;
  /** A low plot without axes, where only the shape matters. */
  compact?: boolean;
}

interface ChartProps extends ChartOptions, Pick<PlotProps, 'kind' | 'series'> {
  formatValue: (value: number) => string;
  xLabels: string[];
  points: PointDescription[];
  annotation?: { index: number; value: number; label: string };
}

/** Labels are Text and not drawn by Skia, so that they follow the language and the text size. */
export function Chart({
  label,
  kind,
  series,
  domain,
  compact,
  formatValue,
  xLabels,
  points,
  annotation,
}: ChartProps): ReactElement {
  const { t } = useTranslation();
  const [plotWidth, setPlotWidth] = useState(0);
  // A canvas is slow to create, so the rest of the screen is painted first.
  const [isCanvasMounted, setIsCanvasMounted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsCanvasMounted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);

  const values = series.flatMap(entry => entry.values);
  if (values.every(value => value === null)) {
    return <Text color="textMuted">{t('common.noChartData')}</Text>;
  }

  const pointList = <PointList label={label} points={points} annotation={annotation} />;
  if (isCanvasMounted && getAdapters().chartEngine?.isSupported() === false) {
    return pointList;
  }

  const axis = computeValueAxis(values, domain);
  const plotHeight = compact ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT;
  const textEquivalent = points
    .map(({ title, lines }) => `${title}: ${lines.join(', ')}`)
    .join('\n');
  const annotationPosition = annotation && {
    left: ((annotation.index + 0.5) / points.length) * plotWidth - ANNOTATION_WIDTH / 2,
    bottom: plotHeight - getValueOffset(Math.max(0, annotation.value), axis.domain, plotHeight),
  };
  return (
    <ErrorBoundary fallback={pointList}>
      <Row
        accessible
        role="img"
        aria-label={`${label}\n${textEquivalent}`}
        gap="none"
        align="flex-start"
        style={annotation && styles.annotated}
      >
        {!compact && <ValueLabels {...axis} formatValue={formatValue} />}
        <Column gap="none" grow onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
          <View style={{ height: plotHeight }}>
            {compact ? (
              <View style={styles.baseline}>
                <Divider />
              </View>
            ) : (
              <GridLines {...axis} />
            )}
            <View style={[StyleSheet.absoluteFill, styles.canvas]}>
              <Suspense fallback={<Spinner />}>
                {isCanvasMounted && (
                  <PlotCanvas
                    kind={kind}
                    pointCount={points.length}
                    series={series}
                    domain={axis.domain}
                  />
                )}
              </Suspense>
            </View>
            {annotation && (
              <Text
                variant="caption"
                weight="bold"
                align="center"
                style={[styles.annotation, annotationPosition]}
              >
                {annotation.label}
              </Text>
            )}
            <TouchReadout points={points} plotWidth={plotWidth} plotHeight={plotHeight} />
          </View>
          {!compact && <PointLabels labels={xLabels} plotWidth={plotWidth} />}
        </Column>
      </Row>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  canvas: { justifyContent: 'center', pointerEvents: 'none' },
  baseline: { position: 'absolute', left: 0, right: 0, bottom: PLOT_PADDING - 1 },
  annotated: { paddingTop: spacing.sm },
  annotation: { position: 'absolute', width: ANNOTATION_WIDTH },
});
