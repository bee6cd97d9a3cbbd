import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { countStatus, QUESTION_STATUSES, type QuestionStatus } from './questionStatus';
import { StatusShape } from './StatusShape';

/** Shows the count of each status among `statuses`, or only the shapes without them. */
export const PaletteLegend = memo(function PaletteLegendContent({
  statuses,
}: {
  statuses?: QuestionStatus[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="list" wrap>
      {QUESTION_STATUSES.map(status => (
        <Row key={status} accessible role="listitem" style={styles.item}>
          <StatusShape status={status} number={statuses && countStatus(statuses, status)} />
          <Text variant="caption" style={styles.label}>
            {t(`player.status.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  item: { flexBasis: '45%', flexGrow: 1 },
  label: { flexShrink: 1 },
});
