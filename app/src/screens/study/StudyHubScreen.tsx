import { PLAN_KINDS } from '@ankpath/core/contract/plans';
import BookOpen from 'lucide-react-native/icons/book-open';
import Sigma from 'lucide-react-native/icons/sigma';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { IconText } from '../../components/IconText';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { usePlans } from '../../hooks/queries/usePlans';
import type { TabScreenProps } from '../../types/navigation';
import { AiBadge } from './AiBadge';
import { describePlanProgress, PLAN_ICONS } from './plans/planDisplay';
import { TodayTasks } from './plans/TodayTasks';

const PLAN_TONES = { revision: 'right', backlog: 'caution' } as const;

export function StudyHubScreen({ navigation }: TabScreenProps<'StudyTab'>): ReactElement {
  const { t } = useTranslation();
  // No failed state: these are links, and saved material must stay reachable offline.
  const { data: plans = [], refetch } = usePlans();
  return (
    <Page title={t('common.tabs.study')} onRefresh={refetch}>
      <Card variant="ink">
        <Row justify="space-between" wrap>
          <Text role="heading" variant="subheading" color="onInk">
            {t('study.mentor.title')}
          </Text>
          <IconText icon={Sparkles} color="gold">
            {t('study.aiPowered')}
          </IconText>
        </Row>
        <Text color="onInkMuted">{t('study.mentor.hint')}</Text>
        <Button
          variant="gold"
          label={t('study.mentor.ask')}
          onPress={() => navigation.navigate('Mentor')}
        />
      </Card>
      <Card>
        <ListRow
          leading={<IconDisc icon={Sigma} tone="marked" />}
          title={t('study.formulas.title')}
          subtitle={t('study.formulas.hint')}
          onPress={() => navigation.navigate('FormulaSheet')}
        />
        <ListRow
          leading={<IconDisc icon={BookOpen} tone="teal" />}
          title={t('study.material.title')}
          subtitle={t('study.material.hint')}
          onPress={() => navigation.navigate('StudyMaterial')}
        />
      </Card>
      <Card>
        <Row justify="space-between" wrap>
          <Text role="heading" variant="subheading">
            {t('study.plans.title')}
          </Text>
          <AiBadge />
        </Row>
        {PLAN_KINDS.map(kind => {
          const plan = plans.find(candidate => candidate.kind === kind);
          return (
            <ListRow
              key={kind}
              leading={<IconDisc icon={PLAN_ICONS[kind]} tone={PLAN_TONES[kind]} />}
              title={t(`study.plans.${kind}.title`)}
              subtitle={plan ? describePlanProgress(plan) : t(`study.plans.${kind}.hint`)}
              onPress={() => navigation.navigate('Plan', { kind })}
            />
          );
        })}
      </Card>
      <TodayTasks plans={plans} />
    </Page>
  );
}
