import { SETUP_MODES, type QuestionAvailability } from '@ankpath/core/contract/practice';
import type { TopicStat } from '@ankpath/core/contract/stats';
import type { Subject } from '@ankpath/core/contract/syllabus';
import { DRILL_QUESTION_COUNT, getExamPaceSec } from '@ankpath/core/rules/practice';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Page } from '../../../components/Page';
import { PendingPage } from '../../../components/PendingPage';
import { Text } from '../../../components/Text';
import { combineQueries } from '../../../hooks/queries/combineQueries';
import { useQuestionAvailability } from '../../../hooks/queries/usePractice';
import {
  useSavedPracticeChoice,
  useSavePracticeChoice,
  type PracticeChoice,
} from '../../../hooks/queries/usePracticeChoice';
import { useTopicStats } from '../../../hooks/queries/useStats';
import { useSyllabus } from '../../../hooks/queries/useSyllabus';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../types/navigation';
import { formatDuration } from '../../../utils/formatTime';
import { describeMastery, describeQuestionCount } from '../topicText';
import { ChapterList } from './ChapterList';
import {
  buildSubjectOptions,
  filterByMode,
  getDefaultMode,
  sumQuestionCounts,
} from './setupOptions';
import { TileField } from './TileField';

interface SetupFormProps {
  syllabusSubjects: Subject[];
  availability: QuestionAvailability[];
  topicStats: TopicStat[];
  initialChoice: PracticeChoice;
  onRefresh: () => unknown;
}

function SetupForm({
  syllabusSubjects,
  availability,
  topicStats,
  initialChoice,
  onRefresh,
}: SetupFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveChoice = useSavePracticeChoice(user.id);
  const [choice, setChoice] = useState(initialChoice);
  const { mode } = choice;

  const modeOptions = SETUP_MODES.map(value => ({
    value,
    label: t(`practice.modes.${value}`),
    description: describeQuestionCount(sumQuestionCounts(filterByMode(availability, value))),
  }));
  const subjects = buildSubjectOptions(
    syllabusSubjects,
    filterByMode(availability, mode),
    topicStats,
  );
  // A part of the choice that has no question in this mode counts as not chosen.
  const subject = subjects.find(({ id }) => id === choice.subjectId) ?? subjects[0];
  const chapter = subject?.chapters.find(({ id }) => id === choice.chapterId);
  const topic = chapter?.topics.find(({ id }) => id === choice.topicId);
  const scope = topic ?? chapter;

  function startSession(): void {
    const input = { mode, chapterId: chapter?.id, topicId: topic?.id };
    saveChoice.mutate({ ...input, subjectId: subject?.id });
    navigation.navigate('PracticeSession', input);
  }

  const footer = (
    <>
      <Text variant="caption" color="textMuted" align="center">
        {scope
          ? `${scope.name} · ${describeQuestionCount(scope.questionCount)}`
          : t('practice.setup.chooseChapter')}
      </Text>
      <Button label={t('practice.setup.start')} disabled={!scope} onPress={startSession} />
    </>
  );
  return (
    <Page title={t('practice.setup.title')} onRefresh={onRefresh} footer={subject && footer}>
      <TileField
        label={t('practice.setup.mode')}
        hint={t(`practice.setup.modeHints.${mode}`, {
          count: DRILL_QUESTION_COUNT,
          time: formatDuration(getExamPaceSec(user.stream)),
        })}
        options={modeOptions}
        value={mode}
        onChange={newMode => setChoice({ ...choice, mode: newMode })}
      />
      {subject ? (
        <>
          <TileField
            label={t('practice.setup.subject')}
            options={subjects.map(option => ({
              value: option.id,
              label: option.name,
              description: `${describeQuestionCount(option.questionCount)}\n${describeMastery(option)}`,
            }))}
            value={subject.id}
            onChange={subjectId => setChoice({ ...choice, subjectId })}
          />
          <ChapterList
            chapters={subject.chapters}
            stream={user.stream}
            chapterId={chapter?.id}
            topicId={topic?.id}
            onSelect={selection => setChoice({ mode, subjectId: subject.id, ...selection })}
          />
        </>
      ) : (
        <EmptyState message={t('practice.setup.noQuestions')} />
      )}
    </Page>
  );
}

export function PracticeSetupScreen({ route }: ScreenProps<'PracticeSetup'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = combineQueries({
    syllabus: useSyllabus(),
    availability: useQuestionAvailability(),
    topicStats: useTopicStats(),
    savedChoice: useSavedPracticeChoice(user.id),
  });
  if (!query.data) {
    return (
      <PendingPage
        title={t('practice.setup.title')}
        query={query}
        offlineMessage={t('practice.offline')}
      />
    );
  }
  const { syllabus, availability, topicStats, savedChoice } = query.data;
  const mode = route.params?.mode ?? savedChoice?.mode ?? getDefaultMode(user.stream);
  return (
    <SetupForm
      syllabusSubjects={syllabus.subjects}
      availability={availability}
      topicStats={topicStats.items}
      initialChoice={{ ...savedChoice, mode }}
      onRefresh={query.refetch}
    />
  );
}
