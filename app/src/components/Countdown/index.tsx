import { SECOND_MS } from '@ankpath/core/rules/time';
import { memo, useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useClockValue } from '../../hooks/useClockValue';
import { typography } from '../../theme';
import { formatCountdown } from '../../utils/formatTime';
import { Row } from '../Layout';
import { Text, type TextProps } from '../Text';

/** The width of Metropolis's widest digit, in ems. The font has no fixed-width digits. */
const DIGIT_WIDTH_EM = 0.68;

type Appearance = Pick<TextProps, 'variant' | 'color' | 'weight'>;

/** One digit, or the text between two digits. */
const CountdownPart = memo(function CountdownPartContent({
  text,
  variant = 'label',
  ...textProps
}: Appearance & { text: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const digitCell = { minWidth: typography[variant].fontSize * fontScale * DIGIT_WIDTH_EM };
  return (
    <Text {...textProps} variant={variant} align="center" style={/\d/.test(text) && digitCell}>
      {text}
    </Text>
  );
});

interface CountdownProps extends Appearance {
  /** A timestamp or epoch milliseconds, on the server's clock. */
  endsAt: string | number;
  /** Called when the countdown reaches zero, or at once if it mounts at zero. */
  onEnd?: () => void;
}

export function Countdown({ endsAt, onEnd, ...textProps }: CountdownProps): ReactElement {
  const endMs = new Date(endsAt).getTime();
  const remainingSeconds = useClockValue(nowMs =>
    Math.max(0, Math.ceil((endMs - nowMs) / SECOND_MS)),
  );
  const hasEnded = remainingSeconds === 0;
  const notifyEnd = useEffectEvent(() => onEnd?.());
  useEffect(() => {
    if (hasEnded) {
      notifyEnd();
    }
  }, [hasEnded, endMs]);

  const text = formatCountdown(remainingSeconds * SECOND_MS);
  return (
    <Row accessible role="timer" aria-label={text} gap="none">
      {text.match(/\d|\D+/g)?.map((part, index) => (
        <CountdownPart {...textProps} key={index} text={part} />
      ))}
    </Row>
  );
}
