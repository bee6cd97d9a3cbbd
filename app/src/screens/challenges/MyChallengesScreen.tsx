import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListPage } from '../../components/ListPage';
import { RichText } from '../../components/RichText';
import { useOwnChallenges } from '../../hooks/queries/useChallenges';
import { ChallengeOutcome } from './ChallengeOutcome';
import { describeSource } from './describeSource';

export function MyChallengesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListPage
      title={t('challenges.ownTitle')}
      query={useOwnChallenges()}
      getKey={challenge => challenge.id}
      empty={{ icon: Flag, message: t('challenges.ownEmpty') }}
      renderItem={challenge => (
        <Card title={describeSource(challenge, t)}>
          <RichText document={challenge.excerpt} glyphs={challenge.glyphs} size="small" />
          <ChallengeOutcome challenge={challenge} ownReason={challenge.reason} />
        </Card>
      )}
    />
  );
}
