import type { PlanTask } from '@ankpath/core/contract/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { StackingCell, StackingRow } from '../../../components/StackingRow';
import { useUpdateTask } from '../../../hooks/queries/usePlans';
import { formatMinutes, getToday } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';
import { usePractiseTopic } from '../../practice/usePractiseTopic';

export function TaskRow({ task }: { task: PlanTask }): ReactElement {
  const { id, chapterId, chapterName, activity } = task;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const practiseTopic = usePractiseTopic();
  const updateTask = useUpdateTask();
  const isOverdue = !task.done && task.dueDate < getToday();
  const actionLabel = t(`study.plans.actions.${activity}`);

  function openTask(): void {
    if (activity === 'notes') {
      navigation.navigate('ChapterMaterial', { chapterId });
    } else {
      practiseTopic({ chapterId, topicId: task.topicId ?? undefined });
    }
  }

  return (
    <StackingRow>
      <StackingCell>
        <CheckboxRow
          label={task.text}
          description={joinDetails(
            isOverdue && t('study.plans.overdue'),
            chapterName,
            formatMinutes(task.minutes),
          )}
          value={task.done}
          onChange={done => updateTask.mutate({ id, done })}
        />
      </StackingCell>
      <Button
        variant="outline"
        compact
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${chapterName}`}
        onPress={openTask}
        style={styles.action}
      />
    </StackingRow>
  );
}

// Wide enough for either label, so that the buttons of a list line up.
const styles = StyleSheet.create({ action: { minWidth: 84 } });
