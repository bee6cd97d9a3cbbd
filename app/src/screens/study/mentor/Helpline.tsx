import { HELPLINE_NUMBER } from '@ankpath/core/contract/mentor';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../../components/Button';
import { Divider, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { showInfoNotice } from '../../../services/notices';

export function Helpline(): ReactElement {
  const { t } = useTranslation();
  const values = { number: HELPLINE_NUMBER };

  function callHelpline(): void {
    Linking.openURL(`tel:${HELPLINE_NUMBER}`).catch(() =>
      showInfoNotice(t('study.mentor.cannotCall', values)),
    );
  }

  return (
    <>
      <Row>
        <Text variant="caption" color="textMuted" grow>
          {t('study.mentor.helpline')}
        </Text>
        <Button
          variant="outline"
          compact
          icon={Phone}
          label={t('study.mentor.call', values)}
          onPress={callHelpline}
        />
      </Row>
      <Divider />
    </>
  );
}
