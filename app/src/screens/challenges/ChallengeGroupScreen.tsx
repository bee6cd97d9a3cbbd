import type { ChallengeGroup, ChallengeReason } from '@ankpath/core/contract/challenges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListPage } from '../../components/ListPage';
import { QueryState } from '../../components/QueryState';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import {
  invalidateChallengeQueries,
  useChallengeGroup,
  useChallengeReasons,
} from '../../hooks/queries/useChallenges';
import type { ScreenProps } from '../../types/navigation';
import { formatNumber } from '../../utils/formatNumber';
import { formatDateTime } from '../../utils/formatTime';
import { BankCopyLink } from './BankCopyLink';
import { ChallengeOutcome } from './ChallengeOutcome';
import { describeSource } from './describeSource';
import { GroupActions } from './GroupActions';
import { BankQuestion, FrozenQuestion } from './KeyedQuestion';

/** How many reasons stand above the question. The others follow it. */
const LEADING_REASON_COUNT = 2;

function ReasonCard({ challenge }: { challenge: ChallengeReason }): ReactElement {
  return (
    <Card>
      <Text selectable>{challenge.reason}</Text>
      <Text variant="caption" color="textMuted">
        {formatDateTime(challenge.createdAt)}
      </Text>
    </Card>
  );
}

interface GroupOverviewProps {
  group: ChallengeGroup;
  leadingReasons: ChallengeReason[];
}

function GroupOverview({ group, leadingReasons }: GroupOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { test, questionId, challengeCount } = group;
  return (
    <>
      {group.status !== 'open' && <ChallengeOutcome challenge={group} />}
      {/* An edit in the bank changes nothing in a test, so it is offered only after the correction. */}
      {(!test || group.status === 'accepted') && <BankCopyLink questionId={questionId} />}
      <SectionHeading
        title={t('challenges.challengeCount', {
          count: challengeCount,
          total: formatNumber(challengeCount),
        })}
      />
      {leadingReasons.map(challenge => (
        <ReasonCard key={challenge.id} challenge={challenge} />
      ))}
      {test ? (
        <FrozenQuestion testId={test.id} questionId={questionId} />
      ) : (
        <BankQuestion questionId={questionId} />
      )}
      {challengeCount > leadingReasons.length && (
        <SectionHeading title={t('challenges.moreReasons')} />
      )}
    </>
  );
}

export function ChallengeGroupScreen({ route }: ScreenProps<'ChallengeGroup'>): ReactElement {
  const { t } = useTranslation();
  const groupQuery = useChallengeGroup(route.params.groupId);
  const reasons = useChallengeReasons(route.params.groupId);
  const group = groupQuery.data;
  const leadingReasons = reasons.data?.slice(0, LEADING_REASON_COUNT);
  return (
    <ListPage
      title={t('challenges.title')}
      subtitle={group && describeSource(group, t)}
      background="plain"
      onRefresh={invalidateChallengeQueries}
      listHeader={
        leadingReasons && (
          <QueryState query={groupQuery}>
            {data => <GroupOverview group={data} leadingReasons={leadingReasons} />}
          </QueryState>
        )
      }
      query={{ ...reasons, data: reasons.data?.slice(LEADING_REASON_COUNT) }}
      getKey={challenge => challenge.id}
      empty={null}
      renderItem={challenge => <ReasonCard challenge={challenge} />}
      footer={group?.status === 'open' && <GroupActions group={group} />}
    />
  );
}
