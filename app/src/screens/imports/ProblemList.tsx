import type { ImportProblem } from '@ankpath/core/contract/imports';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Divider } from '../../components/Layout';
import { Text } from '../../components/Text';

const PAGE_SIZE = 50;

export function ProblemList({ problems }: { problems: ImportProblem[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Card title={t('imports.preview.problems')}>
      {problems.slice(0, visibleCount).map(({ row, message }) => (
        <Fragment key={row}>
          <Divider />
          <Column gap="none">
            <Text variant="label" color="wrong">
              {t('imports.preview.row', { row })}
            </Text>
            <Text>{message}</Text>
          </Column>
        </Fragment>
      ))}
      {problems.length > visibleCount && (
        <Button
          variant="outline"
          label={t('imports.preview.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
