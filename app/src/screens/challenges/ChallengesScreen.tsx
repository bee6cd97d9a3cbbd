import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { RichText } from '../../components/RichText';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Text } from '../../components/Text';
import { useChallengeGroups } from '../../hooks/queries/useChallenges';
import type { ScreenProps } from '../../types/navigation';
import { formatNumber } from '../../utils/formatNumber';
import { formatDateTime } from '../../utils/formatTime';
import { describeSource } from './describeSource';

const TABS = ['open', 'decided'] as const;

export function ChallengesScreen({ navigation, route }: ScreenProps<'Challenges'>): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const groups = useChallengeGroups({ testId: route.params?.testId, decided: tab === 'decided' });
  return (
    <ListPage
      title={t('challenges.title')}
      width="wide"
      toolbar={
        <SegmentedTabs
          options={TABS.map(value => ({ value, label: t(`challenges.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      query={groups}
      getKey={group => group.id}
      empty={{ icon: Flag, message: t(`challenges.empty.${tab}`) }}
      renderItem={group => (
        <Card onPress={() => navigation.navigate('ChallengeGroup', { groupId: group.id })}>
          <Row>
            <Text variant="subheading" grow>
              {describeSource(group, t)}
            </Text>
            <Icon icon={ChevronRight} size={18} color="textMuted" />
          </Row>
          <RichText document={group.excerpt} glyphs={group.glyphs} size="small" />
          <Row wrap>
            <Badge
              tone={group.status === 'open' ? 'caution' : 'neutral'}
              icon={Flag}
              label={t('challenges.challengeCount', {
                count: group.challengeCount,
                total: formatNumber(group.challengeCount),
              })}
            />
            {group.status === 'open' ? (
              <Text variant="caption" color="textMuted">
                {formatDateTime(group.openedAt)}
              </Text>
            ) : (
              <Badge
                tone={group.status === 'accepted' ? 'right' : 'neutral'}
                label={t(`challenges.statuses.${group.status}`)}
              />
            )}
          </Row>
        </Card>
      )}
    />
  );
}
