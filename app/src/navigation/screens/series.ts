import { ADMINS, STUDENTS } from '@ankpath/core/contract/route';
import { ManageSeriesScreen } from '../../screens/series/ManageSeriesScreen';
import { SeriesLeaderboardScreen } from '../../screens/series/SeriesLeaderboardScreen';
import { SeriesScreen } from '../../screens/series/SeriesScreen';
import { TestLeaderboardScreen } from '../../screens/series/TestLeaderboardScreen';
import type { StackScreen } from '../../types/navigation';

export const seriesScreens: StackScreen[] = [
  { name: 'Series', component: SeriesScreen, roles: STUDENTS },
  { name: 'SeriesLeaderboard', component: SeriesLeaderboardScreen, roles: STUDENTS },
  { name: 'Leaderboard', component: TestLeaderboardScreen, roles: STUDENTS },
  { name: 'ManageSeries', component: ManageSeriesScreen, roles: ADMINS },
];
