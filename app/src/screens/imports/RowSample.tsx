import type { ImportPreview } from '@ankpath/core/contract/imports';
import { formatAnswerKey } from '@ankpath/core/rules/answerKeyText';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column, Divider } from '../../components/Layout';
import { Text } from '../../components/Text';
import { joinDetails } from '../../utils/joinDetails';

const SAMPLE_ROW_COUNT = 5;

export function RowSample({ rows }: Pick<ImportPreview, 'rows'>): ReactElement {
  const { t } = useTranslation();
  const samples = rows.slice(0, SAMPLE_ROW_COUNT).map(row =>
    'stem' in row
      ? {
          title: row.stem,
          details: t('imports.preview.answer', { answer: formatAnswerKey(row.answer) }),
        }
      : {
          title: row.name,
          details: joinDetails(
            row.collegeId,
            t(`common.roles.${row.role}`),
            row.stream && t(`common.streams.${row.stream}`),
          ),
        },
  );
  return (
    <Card title={t('imports.preview.firstRows')}>
      {samples.map(({ title, details }, index) => (
        <Fragment key={index}>
          <Divider />
          <Column gap="none">
            <Text variant="label" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
