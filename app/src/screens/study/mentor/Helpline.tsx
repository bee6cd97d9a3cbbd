import { HELPLINE_NUMBER } from '@ankpath/core/contract/mentor';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Divider, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { callHelpline } from '../../../services/helpline';
import { MAX_DENSE_FONT_SCALE } from '../../../theme';

export function Helpline(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Row>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE} grow>
          {t('study.mentor.helpline')}
        </Text>
        <Button
          variant="outline"
          compact
          icon={Phone}
          label={t('study.mentor.call', { number: HELPLINE_NUMBER })}
          onPress={callHelpline}
        />
      </Row>
      <Divider />
    </>
  );
}
