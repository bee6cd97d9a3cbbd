import type { GlyphTable } from '@ankpath/core/contract/richText';
import type { AnswerPattern, DangerArea } from '@ankpath/core/contract/stats';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { RichText } from '../../../components/RichText';
import { Text } from '../../../components/Text';
import { formatDuration } from '../../../utils/formatTime';

function describePattern(t: TFunction, pattern: AnswerPattern): string {
  switch (pattern.kind) {
    case 'rushing':
      return t('practice.remedy.rushing', { seconds: pattern.thresholdSec });
    case 'slowness':
      return t('practice.remedy.slowness', { time: formatDuration(pattern.thresholdSec) });
    case 'skipping':
      return t('practice.remedy.skipping', pattern);
    case 'difficulty':
      return t('practice.remedy.difficulty', { level: pattern.fromDifficulty });
  }
}

export function Remedy({ area, glyphs }: { area: DangerArea; glyphs: GlyphTable }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="highlight" title={t('practice.remedy.title')}>
      {area.patterns.map(pattern => (
        <Text key={pattern.kind}>{describePattern(t, pattern)}</Text>
      ))}
      {area.remedy.length > 0 ? (
        <RichText document={area.remedy} glyphs={glyphs} size="small" />
      ) : (
        <Text>{t('practice.remedy.general')}</Text>
      )}
    </Card>
  );
}
