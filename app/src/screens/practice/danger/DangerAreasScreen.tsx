import type { DangerAreas } from '@ankpath/core/contract/stats';
import Clock from 'lucide-react-native/icons/clock';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorText } from '../../../components/ErrorText';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useDangerAreas } from '../../../hooks/queries/useStats';
import type { ScreenProps } from '../../../types/navigation';
import { getErrorMessage } from '../../../utils/errorMessage';
import { formatMarks } from '../../../utils/formatResults';
import { formatDateTime } from '../../../utils/formatTime';
import { ClearedTopics } from './ClearedTopics';
import { DangerCard } from './DangerCard';
import { EarlySigns } from './EarlySigns';

interface IntroductionProps {
  areas: DangerAreas;
  onOpenTests: () => void;
}

function Introduction({ areas, onOpenTests }: IntroductionProps): ReactElement {
  const { t } = useTranslation();
  const { dangerCount, marksLost, earlySigns, topicCount } = areas;
  if (dangerCount > 0) {
    return (
      <Text>
        <Trans
          i18nKey={marksLost > 0 ? 'practice.danger.cost' : 'practice.danger.noCost'}
          count={dangerCount}
          values={{ marks: formatMarks(marksLost) }}
          components={{ bold: <Text weight="bold" /> }}
        />{' '}
        {t('practice.danger.howToClear')}
      </Text>
    );
  }
  if (earlySigns.length > 0) {
    return <Text>{t('practice.danger.onlyEarlySigns', { count: earlySigns.length })}</Text>;
  }
  return (
    <EmptyState
      icon={Target}
      title={topicCount > 0 ? t('practice.danger.emptyTitle') : undefined}
      message={t('practice.danger.empty')}
      action={{ label: t('practice.danger.seeTests'), onPress: onOpenTests }}
    />
  );
}

export function DangerAreasScreen({ navigation }: ScreenProps<'DangerAreas'>): ReactElement {
  const { t } = useTranslation();
  const query = useDangerAreas();
  const pages = query.data?.pages ?? [];
  return (
    <Page title={t('practice.danger.title')} navigationButton="back" onRefresh={query.refetch}>
      <QueryState query={{ data: pages[0], error: query.error, refetch: query.refetch }}>
        {areas => (
          <>
            <Introduction
              areas={areas}
              onOpenTests={() => navigation.popTo('Tabs', { screen: 'TestsTab' })}
            />
            {areas.pendingUntil !== null && (
              <Notice
                icon={Clock}
                message={t('practice.danger.pending', { time: formatDateTime(areas.pendingUntil) })}
              />
            )}
            {pages.map(({ items, glyphs }) =>
              items.map(area => <DangerCard key={area.topicId} area={area} glyphs={glyphs} />),
            )}
            {query.isFetchNextPageError && <ErrorText message={getErrorMessage(query.error)} />}
            {query.hasNextPage && (
              <Button
                variant="outline"
                label={t('practice.danger.showMore')}
                loading={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            )}
            <EarlySigns topics={areas.earlySigns} />
            <ClearedTopics topics={areas.cleared} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
