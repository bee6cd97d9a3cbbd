import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useSessionStore } from '../../store/sessionStore';
import { LanguageField } from '../menu/LanguageField';

const STUDENT_SECTIONS = ['account', 'tests', 'practice'] as const;
const STAFF_SECTIONS = ['account', 'staff', 'tests', 'practice'] as const;

function HelpEntry({ question, answer }: { question: string; answer: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="xs">
      <Divider />
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textMuted" />}
        showChevron={false}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Text>{answer}</Text>}
    </Column>
  );
}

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
              <HelpEntry key={entry.question} {...entry} />
            ))}
          </Column>
        </Card>
      ))}
      <Notice title={t('help.distress.title')} message={t('help.distress.message')} />
      <Card>
        <LanguageField />
      </Card>
    </Page>
  );
}
