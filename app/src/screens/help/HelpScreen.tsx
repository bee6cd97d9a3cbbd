import { HELPLINE_NUMBER } from '@ankpath/core/contract/mentor';
import Phone from 'lucide-react-native/icons/phone';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ExpandableRow } from '../../components/ExpandableRow';
import { Column, Divider } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { callHelpline } from '../../services/helpline';
import { useSessionStore } from '../../store/sessionStore';
import { LanguageField } from '../menu/LanguageField';

const STUDENT_SECTIONS = ['account', 'tests', 'practice'] as const;
const STAFF_SECTIONS = ['account', 'staff', 'tests', 'practice'] as const;

export function HelpScreen(): ReactElement {
  const { t } = useTranslation();
  const role = useSessionStore(state => state.session?.user.role ?? 'student');
  const sections = role === 'student' ? STUDENT_SECTIONS : STAFF_SECTIONS;
  return (
    <Page title={t('help.title')}>
      {sections.map(section => (
        <Card key={section} title={t(`help.${section}.title`)}>
          <Column gap="xs">
            {Object.values(t(`help.${section}.entries`, { returnObjects: true })).map(entry => (
              <Fragment key={entry.question}>
                <Divider />
                <ExpandableRow title={entry.question}>
                  <Text>{entry.answer}</Text>
                </ExpandableRow>
              </Fragment>
            ))}
          </Column>
        </Card>
      ))}
      <Notice
        title={t('help.distress.title')}
        message={t('help.distress.message')}
        action={{
          label: t('study.mentor.call', { number: HELPLINE_NUMBER }),
          icon: Phone,
          onPress: callHelpline,
        }}
      />
      <Card>
        <LanguageField />
      </Card>
    </Page>
  );
}
