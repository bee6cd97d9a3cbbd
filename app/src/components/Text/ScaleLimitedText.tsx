import type { ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, type TextProps } from 'react-native';

/**
 * Applies `maxFontSizeMultiplier` to the line height too. Android applies it to the font size only,
 * so the text's box would go on growing.
 */
export function ScaleLimitedText(props: TextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { maxFontSizeMultiplier: maxScale, style } = props;
  if (!maxScale || fontScale <= maxScale) {
    return <Text {...props} />;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const limitedSizes = {
    fontSize: fontSize && fontSize * maxScale,
    lineHeight: lineHeight && lineHeight * maxScale,
  };
  return <Text {...props} allowFontScaling={false} style={[style, limitedSizes]} />;
}
