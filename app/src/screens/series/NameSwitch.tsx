import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useUpdatePreferences } from '../../hooks/queries/useProfile';
import { invalidateSeriesQueries } from '../../hooks/queries/useSeries';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { showErrorNotice } from '../../services/notices';

export function NameSwitch(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const update = useUpdatePreferences();
  return (
    <SwitchRow
      label={t('series.leaderboard.showName')}
      description={t('series.leaderboard.showNameHint')}
      value={(update.isPending ? update.variables : user).showNameOnLeaderboard}
      disabled={update.isPending}
      onChange={showNameOnLeaderboard =>
        update.mutate(
          { showNameOnLeaderboard },
          { onSuccess: invalidateSeriesQueries, onError: showErrorNotice },
        )
      }
    />
  );
}
