import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { countStatus, QUESTION_STATUSES, type QuestionStatus } from './questionStatus';
import { StatusShape } from './StatusShape';

interface LegendItemProps {
  status: QuestionStatus;
  count: number | undefined;
}

const LegendItem = memo(function LegendItemContent({
  status,
  count,
}: LegendItemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="listitem" style={styles.item}>
      <StatusShape status={status} number={count} />
      <Text variant="caption" style={styles.label}>
        {t(`player.status.${status}`)}
      </Text>
    </Row>
  );
});

/** Shows the count of each status among `statuses`, or only the shapes without them. */
export function PaletteLegend({ statuses }: { statuses?: QuestionStatus[] }): ReactElement {
  return (
    <Row role="list" wrap>
      {QUESTION_STATUSES.map(status => (
        <LegendItem
          key={status}
          status={status}
          count={statuses && countStatus(statuses, status)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { flexBasis: '45%', flexGrow: 1 },
  label: { flexShrink: 1 },
});
