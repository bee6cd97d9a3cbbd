import type { Test } from '@ankpath/core/contract/tests';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmActions } from '../../../components/ConfirmActions';
import { ErrorText } from '../../../components/ErrorText';
import { InlineQueryState } from '../../../components/InlineQueryState';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useCopyTest, useDeleteTest, useStaffTest } from '../../../hooks/queries/useStaffTests';
import { useClockValue } from '../../../hooks/useClockValue';
import { showInfoNotice, showSuccessNotice } from '../../../services/notices';
import { getErrorMessage } from '../../../utils/errorMessage';

interface TestActionsSheetProps {
  testId: string;
  title: string;
  onClose: () => void;
}

function TestActions({ test, onClose }: { test: Test; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyTest = useCopyTest();
  const deleteTest = useDeleteTest();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const hasStarted = useClockValue(
    nowMs => test.status !== 'draft' && nowMs >= Date.parse(test.startAt),
  );

  function openPreview(): void {
    onClose();
    navigation.navigate('TestPreview', { testId: test.id });
  }

  function openCopy(copy: Test): void {
    onClose();
    navigation.navigate('TestBuilder', { testId: copy.id, scope: copy.scope });
    showInfoNotice(t('builder.list.copied', { count: test.questionCount - copy.questionCount }));
  }

  function finishDelete(): void {
    onClose();
    showSuccessNotice(t('builder.list.deleted'));
  }

  if (isConfirmingDelete) {
    return (
      <Column gap="gap">
        <Notice
          tone="caution"
          title={t('builder.list.deleteTitle')}
          message={t(
            test.status === 'draft' ? 'builder.list.deleteDraft' : 'builder.list.deletePublished',
            { title: test.title },
          )}
        />
        {deleteTest.error && <ErrorText message={getErrorMessage(deleteTest.error)} />}
        <ConfirmActions
          destructive
          confirmLabel={t('builder.list.confirmDelete')}
          loading={deleteTest.isPending}
          onConfirm={() => deleteTest.mutate(test.id, { onSuccess: finishDelete })}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      </Column>
    );
  }
  return (
    <Column gap="xs">
      <ListRow icon={Eye} title={t('builder.preview.open')} onPress={openPreview} />
      <ListRow
        icon={Copy}
        title={t('builder.list.copy')}
        disabled={copyTest.isPending}
        onPress={() => copyTest.mutate(test.id, { onSuccess: openCopy })}
      />
      {copyTest.error && <ErrorText message={getErrorMessage(copyTest.error)} />}
      {test.canManage && !hasStarted && (
        <ListRow
          icon={Trash}
          title={t('common.delete')}
          showChevron={false}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {test.canManage && hasStarted && (
        <Text variant="caption" color="textMuted">
          {t('builder.list.cannotDelete')}
        </Text>
      )}
    </Column>
  );
}

export function TestActionsSheet({ testId, title, onClose }: TestActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible title={title} onClose={onClose}>
      <InlineQueryState query={useStaffTest(testId)}>
        {test =>
          test.canReadPaper ? (
            <TestActions test={test} onClose={onClose} />
          ) : (
            <Notice message={t('builder.list.hiddenPaper')} />
          )
        }
      </InlineQueryState>
    </Sheet>
  );
}
