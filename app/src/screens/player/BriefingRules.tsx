import type { TestSummary } from '@ankpath/core/contract/tests';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Layout';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { formatSignedNumber } from '../../utils/formatNumber';
import { formatDateTime } from '../../utils/formatTime';
import { PaletteLegend } from './PaletteLegend';

export function BriefingRules({ test }: { test: TestSummary }): ReactElement {
  const { t } = useTranslation();
  const solutionsRule =
    test.solutions === 'afterSubmit'
      ? t('player.briefing.solutionsAfterSubmit')
      : t('player.briefing.solutionsAt', { time: formatDateTime(test.solutionsAt) });
  return (
    <>
      <Card title={t('player.briefing.sections')}>
        {test.sections.map(({ subjectId, name, questionCount }) => (
          <Row key={subjectId} accessible>
            <Text grow>{name}</Text>
            <Text color="textMuted">{t('tests.questionCount', { count: questionCount })}</Text>
          </Row>
        ))}
      </Card>
      <Card title={t('player.briefing.marking')}>
        <StatRow
          stats={[
            { value: formatSignedNumber(test.correctMarks), label: t('player.briefing.correct') },
            { value: formatSignedNumber(test.wrongMarks), label: t('player.briefing.wrong') },
            { value: formatSignedNumber(0), label: t('player.briefing.blank') },
          ]}
        />
        <Text variant="caption" color="textMuted">
          {t('player.briefing.exactMatch')}
        </Text>
      </Card>
      <Card title={t('player.palette.title')}>
        <PaletteLegend />
      </Card>
      <Card title={t('player.briefing.rules')}>
        <IconText icon={Timer} variant="body">
          {t('player.briefing.oneAttempt')}
        </IconText>
        <IconText icon={CloudOff} variant="body">
          {t('player.briefing.offline')}
        </IconText>
        <IconText icon={BookOpen} variant="body">
          {solutionsRule}
        </IconText>
      </Card>
    </>
  );
}
