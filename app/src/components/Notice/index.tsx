import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_DENSE_FONT_SCALE, radii, spacing, useTheme, type Tone } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const TONE_ICONS: Partial<Record<Tone, LucideIcon>> = {
  right: CircleCheck,
  wrong: CircleAlert,
  caution: TriangleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
  /** For a fixed footer, where every line is taken from the scrolling content. */
  compact?: boolean;
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone] ?? Info,
  action,
  compact,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      role={tone === 'wrong' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      style={[
        styles.notice,
        compact && styles.compact,
        { backgroundColor: colors.tones[tone].soft },
      ]}
    >
      <Icon icon={icon} color={tone} />
      <Column gap="xs" grow>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text
          variant={compact ? 'caption' : 'body'}
          maxFontSizeMultiplier={compact ? MAX_DENSE_FONT_SCALE : undefined}
        >
          {message}
        </Text>
        {children}
        {action && <Button variant="outline" compact style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.gap, borderRadius: radii.tile },
  compact: { paddingVertical: spacing.sm },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
