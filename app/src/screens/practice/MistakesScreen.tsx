import type { Mistake } from '@ankpath/core/contract/practice';
import type { WithGlyphs } from '@ankpath/core/contract/richText';
import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { RichText } from '../../components/RichText';
import { Text } from '../../components/Text';
import { useMistakes } from '../../hooks/queries/usePractice';
import type { ScreenProps } from '../../types/navigation';
import { formatDay, getToday } from '../../utils/formatTime';
import { describeDueMistakes } from './topicText';

function MistakeCard({ mistake }: { mistake: WithGlyphs<Mistake> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { questionId, dueDate } = mistake;
  const isDue = dueDate <= getToday();
  return (
    <Card onPress={() => navigation.navigate('PracticeSession', { mode: 'mistakes', questionId })}>
      <ListRow
        title={mistake.topicName}
        subtitle={t('practice.mistakes.wrongCount', { count: mistake.wrongCount })}
        badge={
          <Badge
            label={isDue ? t('practice.mistakes.dueNow') : formatDay(dueDate)}
            tone={isDue ? 'caution' : 'neutral'}
          />
        }
      />
      <RichText document={mistake.excerpt} glyphs={mistake.glyphs} size="small" />
    </Card>
  );
}

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>): ReactElement {
  const { t } = useTranslation();
  const query = useMistakes();
  const pages = query.data?.pages;
  const mistakes = pages?.flatMap(({ items, glyphs }) => items.map(item => ({ ...item, glyphs })));
  const dueCount = pages?.[0]?.dueCount ?? 0;

  const headline = (
    <Card variant="ink" title={describeDueMistakes(dueCount)}>
      <Text color="onInkMuted">{t('practice.mistakes.introduction')}</Text>
      {dueCount > 0 && (
        <Button
          variant="gold"
          label={t('practice.mistakes.review')}
          onPress={() => navigation.navigate('PracticeSession', { mode: 'mistakes' })}
        />
      )}
    </Card>
  );
  return (
    <ListPage
      title={t('practice.mistakes.title')}
      query={{ ...query, data: mistakes }}
      listHeader={mistakes?.length ? headline : null}
      getKey={mistake => mistake.questionId}
      renderItem={mistake => <MistakeCard mistake={mistake} />}
      empty={{
        icon: RotateCcw,
        title: t('practice.mistakes.emptyTitle'),
        message: t('practice.mistakes.emptyMessage'),
        action: {
          label: t('practice.hub.chooseChapter'),
          onPress: () => navigation.navigate('PracticeSetup'),
        },
      }}
    />
  );
}
