import type { Finding } from '@ankpath/core/contract/results';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { formatMarks, formatRank } from '../../utils/formatResults';
import { formatDuration } from '../../utils/formatTime';
import type { ResultPartProps } from './resultPartProps';

const FINDING_ICONS: Record<Finding['kind'], LucideIcon> = {
  easyMiss: TrendingUp,
  neverReached: EyeOff,
  rushed: Zap,
  struggled: Hourglass,
  changesLost: Repeat,
  changesGained: Repeat,
  costliestChapter: BookOpen,
};

export function FindingsCard({ result, onOpenQuestions }: ResultPartProps): ReactElement | null {
  const { t } = useTranslation();
  const findings = result.analysis?.findings ?? [];

  function getTitle(finding: Finding): string {
    return t(`results.findings.${finding.kind}`, {
      count: finding.questionIds.length,
      marks: formatMarks(finding.marks),
      chapter: finding.kind === 'costliestChapter' ? finding.chapterName : undefined,
    });
  }

  function getAdvice(finding: Finding): string {
    if (finding.kind === 'easyMiss' && finding.possibleRank !== null && result.ranking) {
      const rank = formatRank({ ...result.ranking, rank: finding.possibleRank });
      return t('results.advice.possibleRank', { rank });
    }
    const time = finding.kind === 'struggled' ? formatDuration(finding.timeSec) : undefined;
    return t(`results.advice.${finding.kind}`, { time });
  }

  if (findings.length === 0) {
    return null;
  }
  return (
    <Card title={t('results.findings.title')}>
      {findings.map(finding => (
        <ListRow
          key={finding.kind}
          leading={<IconDisc icon={FINDING_ICONS[finding.kind]} size={36} />}
          title={getTitle(finding)}
          subtitle={getAdvice(finding)}
          onPress={() =>
            onOpenQuestions({ label: getTitle(finding), questionIds: finding.questionIds })
          }
        />
      ))}
    </Card>
  );
}
