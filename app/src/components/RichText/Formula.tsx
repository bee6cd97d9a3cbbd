import type { FormulaNode, FormulaPiece } from '@ankpath/core/contract/richText';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { SidewaysScroller } from '../SidewaysScroller';
import { buildFormulaLayers } from './formulaLayers';
import type { TextSettings } from './textSettings';

/** In formula units. Italic letters and accents reach outside their box, and phones clip an SVG. */
const OVERHANG = 150;
/** A narrower piece fits in any container, and is spared the cost of a scroller. */
const MIN_SCROLLABLE_WIDTH = 150;
/** A display formula shrinks this far to fit before it scrolls. */
const MIN_DISPLAY_SCALE = 0.8;

interface PieceProps {
  piece: FormulaPiece;
  settings: TextSettings;
}

function measureCanvas({ piece, settings }: PieceProps): { width: number; height: number } {
  return {
    width: (piece.width + 2 * OVERHANG) * settings.formulaUnitSize,
    height: (piece.ascent + piece.depth + 2 * OVERHANG) * settings.formulaUnitSize,
  };
}

function getLabelProps(label: string | undefined): ViewProps {
  return label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };
}

function PieceCanvas({ piece, settings, style }: PieceProps & { style: ViewStyle }): ReactElement {
  const { width, ascent, depth } = piece;
  const viewBox = [
    -OVERHANG,
    -ascent - OVERHANG,
    width + 2 * OVERHANG,
    ascent + depth + 2 * OVERHANG,
  ];
  return (
    <Svg viewBox={viewBox.join(' ')} fill={settings.color} style={[styles.canvas, style]}>
      {buildFormulaLayers(piece, settings.glyphs).map(({ scale, path }, index) => (
        <Path key={index} d={path} transform={scale === 1 ? undefined : `scale(${scale})`} />
      ))}
      {piece.texts?.map(([text, x, y, fontSize], index) => (
        <SvgText key={index} x={x} y={y} fontSize={fontSize}>
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}

interface InlinePieceProps extends PieceProps {
  /** The whole formula's label, on its first piece only. */
  label: string | undefined;
  /** In formula units. */
  spaceAfter: number;
}

/** The box ends at the baseline, which is where a row aligns a view that holds no text. */
export function InlinePiece({ label, spaceAfter, ...props }: InlinePieceProps): ReactElement {
  const { piece, settings } = props;
  const unit = settings.formulaUnitSize;
  const box = {
    width: piece.width * unit,
    height: piece.ascent * unit,
    marginBottom: piece.depth * unit + 1,
    marginRight: spaceAfter * unit,
  };
  const canvas = measureCanvas(props);
  const offset = -OVERHANG * unit;
  const position = { position: 'absolute', top: offset, left: offset } as const;
  return (
    <View {...getLabelProps(label)} style={[styles.inlineBox, box]}>
      {box.width < MIN_SCROLLABLE_WIDTH ? (
        <PieceCanvas {...props} style={{ ...position, ...canvas }} />
      ) : (
        <SidewaysScroller style={{ ...position, right: offset }}>
          <PieceCanvas {...props} style={canvas} />
        </SidewaysScroller>
      )}
    </View>
  );
}

interface DisplayFormulaProps {
  formula: FormulaNode;
  settings: TextSettings;
}

export function DisplayFormula({ formula, settings }: DisplayFormulaProps): ReactElement {
  return (
    <SidewaysScroller contentStyle={styles.centred}>
      {formula.pieces.map((piece, index) => {
        const { width, height } = measureCanvas({ piece, settings });
        return (
          <View
            key={index}
            {...getLabelProps(index === 0 ? formula.label : undefined)}
            style={[
              styles.displayBox,
              { width: width * MIN_DISPLAY_SCALE, maxWidth: width, height },
            ]}
          >
            <PieceCanvas piece={piece} settings={settings} style={styles.fill} />
          </View>
        );
      })}
    </SidewaysScroller>
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: 'none' },
  inlineBox: { maxWidth: '100%', flexShrink: 1, marginTop: 1 },
  displayBox: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  fill: { width: '100%', height: '100%' },
});
