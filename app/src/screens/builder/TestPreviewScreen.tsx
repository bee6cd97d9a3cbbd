import type { AnswerValue } from '@ankpath/core/contract/questions';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { QuestionHeading } from '../../components/QuestionHeading';
import { QuestionView } from '../../components/QuestionView';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useTestPreview } from '../../hooks/queries/useStaffTests';
import type { ScreenProps } from '../../types/navigation';

/** The paper as a student gets it. Answers stay on this screen. */
export function TestPreviewScreen({ route }: ScreenProps<'TestPreview'>): ReactElement {
  const { t } = useTranslation();
  const query = useTestPreview(route.params.testId);
  const scrollRef = useRef<ScrollView>(null);
  const [index, setIndex] = useState(0);
  const [isKeyShown, setIsKeyShown] = useState(false);
  const [values, setValues] = useState<Record<string, AnswerValue>>({});
  const { questions = [], sections = [] } = query.data ?? {};
  const question = questions[index];

  function openQuestion(nextIndex: number): void {
    setIndex(nextIndex);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const toolbar = question && sections.length > 1 && (
    <SegmentedTabs
      options={sections.map(({ subjectId, name }) => ({ value: subjectId, label: name }))}
      value={question.subjectId}
      onChange={subjectId =>
        openQuestion(questions.findIndex(other => other.subjectId === subjectId))
      }
    />
  );
  const footer = question && (
    <Row>
      <IconButton
        variant="outline"
        icon={ChevronLeft}
        label={t('common.previous')}
        disabled={index === 0}
        onPress={() => openQuestion(index - 1)}
      />
      <Button
        grow
        variant="outline"
        label={t(isKeyShown ? 'builder.preview.hideKey' : 'builder.preview.showKey')}
        onPress={() => setIsKeyShown(!isKeyShown)}
      />
      <Button
        grow
        label={t('common.next')}
        trailingIcon={ChevronRight}
        disabled={index === questions.length - 1}
        onPress={() => openQuestion(index + 1)}
      />
    </Row>
  );
  return (
    <Page
      title={t('builder.preview.title')}
      subtitle={query.data?.title}
      background="plain"
      scrollRef={scrollRef}
      toolbar={toolbar}
      footer={footer}
    >
      <QueryState query={query}>
        {paper =>
          question ? (
            <>
              <QuestionHeading paper={paper} question={question} />
              <QuestionView
                question={question}
                glyphs={paper.glyphs}
                value={values[question.id]}
                onChange={value => setValues({ ...values, [question.id]: value })}
                feedback={isKeyShown ? question : undefined}
              />
            </>
          ) : (
            <EmptyState message={t('builder.preview.empty')} />
          )
        }
      </QueryState>
    </Page>
  );
}
