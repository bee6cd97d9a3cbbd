import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Layout';

const LINE_WIDTHS = ['55%', '90%', '70%'] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap="gap">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { gap: spacing.gap },
  line: { height: 14, borderRadius: radii.button, backgroundColor: colors.field },
}));
