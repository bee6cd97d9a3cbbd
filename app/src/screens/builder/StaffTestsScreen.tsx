import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffTestList } from './list/StaffTestList';

export function StaffTestsScreen(): ReactElement {
  const { t } = useTranslation();
  return <StaffTestList title={t('common.tabs.tests')} newTestScope="college" />;
}
