import type { Batch } from '@ankpath/core/contract/campuses';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import School from 'lucide-react-native/icons/school';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { Divider, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { CampusWithBatches } from '../../hooks/queries/useCampuses';
import { formatNumber } from '../../utils/formatNumber';
import { joinDetails } from '../../utils/joinDetails';
import { BatchSheet } from './BatchSheet';
import { CampusSheet } from './CampusSheet';

interface CampusCardProps {
  campus: CampusWithBatches;
  canRename: boolean;
}

type OpenSheet = { kind: 'campus' } | { kind: 'batch'; batch?: Batch };

export function CampusCard({ campus, canRename }: CampusCardProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { name } = campus;
  return (
    <Card>
      <Row gap="gap">
        <IconDisc icon={School} />
        <Text role="heading" variant="subheading" grow>
          {name}
        </Text>
        {canRename && (
          <IconButton
            icon={Pencil}
            label={t('people.campuses.rename', { name })}
            onPress={() => setOpenSheet({ kind: 'campus' })}
          />
        )}
      </Row>
      {campus.batches.map(batch => (
        <Fragment key={batch.id}>
          <Divider />
          <ListRow
            title={batch.name}
            subtitle={joinDetails(
              t(`common.streams.${batch.stream}`),
              String(batch.year),
              t('people.campuses.studentCount', {
                count: batch.studentCount,
                total: formatNumber(batch.studentCount),
              }),
            )}
            onPress={() => setOpenSheet({ kind: 'batch', batch })}
          />
        </Fragment>
      ))}
      <Button
        variant="outline"
        icon={Plus}
        label={t('people.campuses.addBatch')}
        accessibilityLabel={t('people.campuses.addBatchTo', { name })}
        onPress={() => setOpenSheet({ kind: 'batch' })}
      />
      {openSheet?.kind === 'campus' && <CampusSheet campus={campus} onClose={closeSheet} />}
      {openSheet?.kind === 'batch' && (
        <BatchSheet campus={campus} batch={openSheet.batch} onClose={closeSheet} />
      )}
    </Card>
  );
}
