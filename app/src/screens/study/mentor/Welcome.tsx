import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';

const SUGGESTIONS = ['today', 'weakTopic', 'speed'] as const;

export function Welcome({ onChooseText }: { onChooseText: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const texts = SUGGESTIONS.map(name => t(`study.mentor.suggestions.${name}`));
  return (
    <Column align="center">
      <EmptyState
        icon={MessageCircle}
        title={t('study.mentor.welcome')}
        message={t('study.mentor.welcomeMessage')}
      />
      {texts.map(text => (
        <Chip key={text} label={text} onPress={() => onChooseText(text)} />
      ))}
    </Column>
  );
}
