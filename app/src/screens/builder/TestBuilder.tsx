import type { FillReply } from '@ankpath/core/contract/papers';
import { multiplyMarks } from '@ankpath/core/rules/marks';
import { PAPER_PATTERNS } from '@ankpath/core/rules/patterns';
import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { invalidateSelectedQuestions } from '../../hooks/queries/usePapers';
import { useIsWideScreen } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { BuilderFooter } from './BuilderFooter';
import { DetailsPane } from './DetailsPane';
import { DEFAULT_FILL_VALUES, type FillValues } from './fill/fillForm';
import { FillReport } from './fill/FillReport';
import { FillSheet } from './fill/FillSheet';
import { PaperPane } from './paper/PaperPane';
import { QuestionPicker } from './paper/QuestionPicker';
import { applyPatternSettings, updateQuestionIds } from './testForm';
import { useTestForm, type TestFormOptions } from './useTestForm';

const PANES = ['details', 'questions'] as const;

/** Its two panes are tabs on a phone, and stand side by side on a wide screen. */
export function TestBuilder(options: TestFormOptions): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideScreen();
  const { testId } = options;
  const { form, isRestored, discardChanges, saveDraft } = useTestForm(options);
  const [pane, setPane] = useState<(typeof PANES)[number]>('details');
  const [openTool, setOpenTool] = useState<'picker' | 'fill' | null>(null);
  const [fillValues, setFillValues] = useState(DEFAULT_FILL_VALUES);
  const [fillReply, setFillReply] = useState<FillReply | null>(null);
  const [questionIds, correctMarks] = form.watch(['questionIds', 'correctMarks']);

  const { errors, submitCount } = form.formState;
  const invalidField = Object.keys(errors).find(name => name !== 'root');
  useEffect(() => {
    if (invalidField) {
      setPane(invalidField === 'questionIds' ? 'questions' : 'details');
    }
  }, [invalidField, submitCount]);

  function applyFill(values: FillValues, reply: FillReply): void {
    updateQuestionIds(form, ids => [...ids, ...reply.addedQuestionIds]);
    if (values.pattern !== 'custom') {
      applyPatternSettings(form, PAPER_PATTERNS[values.pattern]);
    }
    setFillValues(values);
    setFillReply(reply);
    setOpenTool(null);
  }

  if (openTool === 'picker') {
    return <QuestionPicker form={form} onClose={() => setOpenTool(null)} />;
  }

  const detailsHeader = isRestored && (
    <Notice
      message={t('questions.draft.restored')}
      action={{ label: t('questions.draft.discard'), onPress: discardChanges }}
    />
  );
  const paperHeader = (
    <>
      <Row wrap>
        <Button
          grow
          compact
          variant="gold"
          icon={Plus}
          label={t('builder.paper.pickTitle')}
          onPress={() => setOpenTool('picker')}
        />
        <Button
          grow
          compact
          variant="outline"
          icon={WandSparkles}
          label={t('builder.fill.title')}
          onPress={() => setOpenTool('fill')}
        />
      </Row>
      {fillReply && <FillReport reply={fillReply} onClose={() => setFillReply(null)} />}
    </>
  );
  return (
    <Page
      title={t(testId ? 'builder.editDraft' : 'builder.newTest')}
      subtitle={t('builder.totals', {
        count: questionIds.length,
        maxScore: formatNumber(multiplyMarks(Number(correctMarks) || 0, questionIds.length)),
      })}
      background="plain"
      width="wide"
      scroll={false}
      onRefresh={invalidateSelectedQuestions}
      toolbar={
        !isWide && (
          <SegmentedTabs
            options={PANES.map(value => ({ value, label: t(`builder.panes.${value}`) }))}
            value={pane}
            onChange={setPane}
          />
        )
      }
      footer={<BuilderFooter form={form} saveDraft={saveDraft} />}
    >
      <Row grow gap="xl" align="stretch">
        {(isWide || pane === 'details') && (
          <View style={styles.details}>
            <DetailsPane control={form.control} header={detailsHeader} />
          </View>
        )}
        {(isWide || pane === 'questions') && (
          <View style={styles.paper}>
            <PaperPane form={form} testId={testId} header={paperHeader} />
          </View>
        )}
      </Row>
      {openTool === 'fill' && (
        <FillSheet
          selection={{ questionIds, testId }}
          initialValues={fillValues}
          onFill={applyFill}
          onClose={() => setOpenTool(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 }, paper: { flex: 2 } });
