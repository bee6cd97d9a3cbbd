import { NavigationContext } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Column, Row } from '../Layout';

export function CrashState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  // The root boundary is outside the navigator, where `useNavigation` would throw.
  const navigation = useContext(NavigationContext);
  return (
    <Column role="main" gap="none" align="center" justify="center" grow>
      <EmptyState
        icon={CircleAlert}
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
      />
      <Row>
        {navigation?.canGoBack() && (
          <Button label={t('common.back')} variant="outline" onPress={navigation.goBack} />
        )}
        <Button label={t('common.retry')} onPress={onRetry} />
      </Row>
    </Column>
  );
}
