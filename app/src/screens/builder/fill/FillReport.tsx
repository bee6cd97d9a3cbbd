import { DIFFICULTY_BANDS, type FillReply, type Shortage } from '@ankpath/core/contract/papers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useSyllabus } from '../../../hooks/queries/useSyllabus';

function ShortageText({ shortage }: { shortage: Shortage }): ReactElement {
  const { t } = useTranslation();
  const { subjectId, type, count, missingCount, missingByBand } = shortage;
  const subject = useSyllabus().data?.subjects.find(({ id }) => id === subjectId);
  const bands = DIFFICULTY_BANDS.filter(band => missingByBand[band] > 0)
    .map(band => t(`builder.fill.bandCounts.${band}`, { missingCount: missingByBand[band] }))
    .join(', ');
  return (
    <Text>
      <Text weight="semibold">{`${subject?.name} · ${t(`questions.types.${type}`)}: `}</Text>
      {missingCount > 0
        ? t('builder.fill.short', { bands, foundCount: count - missingCount, requiredCount: count })
        : t('builder.fill.substituted', { bands })}
    </Text>
  );
}

interface FillReportProps {
  reply: FillReply;
  onClose: () => void;
}

export function FillReport({ reply, onClose }: FillReportProps): ReactElement {
  const { t } = useTranslation();
  const { addedQuestionIds, reusedCount, shortages } = reply;
  const isShort = shortages.some(shortage => shortage.missingCount > 0);
  return (
    <Notice
      tone={shortages.length > 0 ? 'caution' : 'right'}
      title={t('builder.fill.added', { count: addedQuestionIds.length })}
      message={t(isShort ? 'builder.fill.incomplete' : 'builder.fill.complete')}
      action={{ label: t('common.close'), onPress: onClose }}
    >
      {reusedCount > 0 && <Text>{t('builder.fill.reused', { count: reusedCount })}</Text>}
      {shortages.map(shortage => (
        <ShortageText key={`${shortage.subjectId}-${shortage.type}`} shortage={shortage} />
      ))}
    </Notice>
  );
}
