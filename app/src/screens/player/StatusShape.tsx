import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { createStylesHook, fonts, radii, typography } from '../../theme';
import type { QuestionStatus } from './questionStatus';

export const LEGEND_SHAPE_SIZE = 30;

interface StatusShapeProps {
  status: QuestionStatus;
  /** A question's number, or a count of questions. */
  number?: number;
}

export function StatusShapeContent({ status, number }: StatusShapeProps): ReactElement {
  const styles = useStatusShapeStyles();
  return (
    <>
      <Text
        maxFontSizeMultiplier={1.6}
        style={[styles.number, status === 'notVisited' && styles.notVisitedNumber]}
      >
        {number}
      </Text>
      {status === 'answeredAndMarked' && <View style={styles.answeredDot} />}
    </>
  );
}

export function StatusShape(props: StatusShapeProps): ReactElement {
  const styles = useStatusShapeStyles();
  return (
    <View style={[styles.shape, styles[props.status]]}>
      <StatusShapeContent {...props} />
    </View>
  );
}

/** Each status has a shape of its own, so that colour is never the only cue. */
export const useStatusShapeStyles = createStylesHook(colors => ({
  shape: {
    minWidth: LEGEND_SHAPE_SIZE,
    minHeight: LEGEND_SHAPE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 5,
  },
  number: { ...typography.label, ...fonts.bold, color: colors.onFill },
  notVisitedNumber: { color: colors.text },
  notVisited: { backgroundColor: colors.field },
  answered: {
    backgroundColor: colors.tones.right.fill,
    borderTopLeftRadius: '42%',
    borderTopRightRadius: '42%',
  },
  skipped: {
    backgroundColor: colors.tones.wrong.fill,
    borderBottomLeftRadius: '42%',
    borderBottomRightRadius: '42%',
  },
  marked: { backgroundColor: colors.tones.marked.fill, borderRadius: radii.pill },
  answeredAndMarked: { backgroundColor: colors.tones.marked.fill, borderRadius: radii.pill },
  answeredDot: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.right.text,
  },
}));
