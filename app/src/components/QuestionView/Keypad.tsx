import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { CONTROL_HEIGHT, createStylesHook, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { applyKey, formatDecimal, KEYPAD_ROWS } from './numericEntry';

interface KeypadProps {
  entry: string;
  onChange: (entry: string | null) => void;
}

/** Phone keyboards lack a minus or a decimal point, and would cover the question. */
export function Keypad({ entry, onChange }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const keyLabels: Record<string, string> = {
    '-': t('questions.keypad.minus'),
    '.': t('questions.keypad.point'),
    Backspace: t('questions.keypad.backspace'),
  };

  function pressKey(key: string): void {
    const nextEntry = applyKey(entry, key);
    if (nextEntry !== entry) {
      onChange(nextEntry === '' ? null : nextEntry);
    }
  }

  useHardwareKeys(key => {
    const isKeypadKey = KEYPAD_ROWS.flat().includes(key);
    if (isKeypadKey) {
      pressKey(key);
    }
    return isKeypadKey;
  });

  return (
    <Column style={styles.keypad}>
      <View
        accessible
        role="status"
        aria-live="polite"
        style={[styles.display, entry !== '' && styles.filledDisplay]}
      >
        <Text color="textMuted">{t('questions.view.yourAnswer')}</Text>
        <Text testID="numeric-entry" variant="title" align="right" grow>
          {formatDecimal(entry)}
        </Text>
      </View>
      {KEYPAD_ROWS.map((keys, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={keyLabels[key]}
              onPress={() => pressKey(key)}
              style={styles.key}
            >
              {key === 'Backspace' ? (
                <Icon icon={Delete} size={22} />
              ) : (
                <Text variant="heading" weight="semibold">
                  {formatDecimal(key)}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  keypad: { width: '100%', maxWidth: 420 },
  display: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.tile,
  },
  filledDisplay: { borderColor: colors.primary, backgroundColor: colors.highlight },
  key: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.field,
  },
}));
