import type { ViewStyle } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';

/** The padding gives up what the border gains, so that the content does not move. */
function buildEmphasis(borderColor: string, backgroundColor: string): ViewStyle {
  return {
    borderColor,
    backgroundColor,
    borderWidth: 2,
    paddingHorizontal: spacing.gap - 1,
    paddingVertical: spacing.sm - 1,
  };
}

export const useAnswerBoxStyles = createStylesHook(colors => ({
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  neutral: buildEmphasis(colors.primary, colors.highlight),
  right: buildEmphasis(colors.tones.right.text, colors.tones.right.soft),
  wrong: buildEmphasis(colors.tones.wrong.text, colors.tones.wrong.soft),
}));
