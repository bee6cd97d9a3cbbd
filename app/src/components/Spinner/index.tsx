import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useTheme } from '../../theme';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.text}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.sm } });
