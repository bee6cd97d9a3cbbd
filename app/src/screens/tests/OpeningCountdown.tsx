import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Countdown } from '../../components/Countdown';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Layout';
import { CONTROL_HEIGHT, createStylesHook, radii, spacing } from '../../theme';

/** Stands in the position of the Start button while a test is locked. */
export function OpeningCountdown({ startAt }: { startAt: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" justify="center" wrap style={styles.panel}>
      <IconText icon={Lock} variant="label" weight="bold">
        {t('tests.opensIn')}
      </IconText>
      <Countdown endsAt={startAt} color="textMuted" weight="bold" />
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    minHeight: CONTROL_HEIGHT,
    alignContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.field,
  },
}));
