import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { Page } from '../../components/Page';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const sections = Object.values(t('privacy.sections', { returnObjects: true }));
  return (
    <Page title={t('privacy.title')} background="plain">
      <Column gap="lg">
        {sections.map(({ title, text }) => (
          <Column key={title} gap="xs">
            <SectionHeading title={title} />
            <Text>{text}</Text>
          </Column>
        ))}
      </Column>
    </Page>
  );
}
