import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, Mask, Path, Rect } from 'react-native-svg';
import { Gradient } from '../../components/Gradient';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme';

const WIDTH = 112;
const HEIGHT = 66;
const RADIUS = 47;
const CENTRE = WIDTH / 2;
const ARC_PROPS = { fill: 'none', strokeWidth: 12, strokeLinecap: 'round' } as const;

/** The arc from the left end of the half circle, over `fraction` of it. */
function buildArcPath(fraction: number): string {
  const angle = Math.PI * fraction;
  const endX = CENTRE - RADIUS * Math.cos(angle);
  const endY = CENTRE - RADIUS * Math.sin(angle);
  return `M ${CENTRE - RADIUS} ${CENTRE} A ${RADIUS} ${RADIUS} 0 0 1 ${endX} ${endY}`;
}

/** For an ink card: ink covers the gradient everywhere but the filled arc. */
export function RatingGauge({ rating }: { rating: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.gauge}>
      <Gradient
        colors={[colors.amber, colors.gold]}
        direction="horizontal"
        style={styles.gradient}
      />
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <Mask id="ratingGaugeCover">
            <Rect width={WIDTH} height={HEIGHT} fill="white" />
            {rating > 0 && <Path {...ARC_PROPS} d={buildArcPath(rating / 100)} stroke="black" />}
          </Mask>
        </Defs>
        <G mask="url(#ratingGaugeCover)">
          <Rect width={WIDTH} height={HEIGHT} fill={colors.ink} />
          <Path {...ARC_PROPS} d={buildArcPath(1)} stroke={colors.inkTrack} />
        </G>
      </Svg>
      <Text weight="bold" color="onInk" allowFontScaling={false} style={styles.value}>
        {rating}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  // Inset, so that pixel rounding cannot show an edge of it around the cover.
  gradient: { position: 'absolute', top: 2, right: 2, bottom: 2, left: 2 },
  value: { fontSize: 31, lineHeight: 36 },
});
