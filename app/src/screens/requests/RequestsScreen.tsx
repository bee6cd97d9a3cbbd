import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Page title={t('common.tabs.requests')} />;
}
