import type { Role } from '@ankpath/core/contract/common';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BuilderRoutes } from './routes/builder';
import type { ChallengesRoutes } from './routes/challenges';
import type { ImportsRoutes } from './routes/imports';
import type { PeopleRoutes } from './routes/people';
import type { PlayerRoutes } from './routes/player';
import type { PracticeRoutes } from './routes/practice';
import type { ProfileRoutes } from './routes/profile';
import type { QuestionsRoutes } from './routes/questions';
import type { ResultsRoutes } from './routes/results';
import type { SeriesRoutes } from './routes/series';
import type { StudyRoutes } from './routes/study';
import type { TestResultsRoutes } from './routes/testResults';

export type TabRoutes = {
  HomeTab: undefined;
  TestsTab: { tab?: 'college' | 'national' | 'completed' } | undefined;
  PracticeTab: undefined;
  StudyTab: undefined;
  ProgressTab: undefined;
  StaffTestsTab: undefined;
  NationwideTab: { seriesId?: string } | undefined;
  QuestionsTab: undefined;
  FormulasTab: undefined;
  MaterialTab: undefined;
  PeopleTab: undefined;
  RequestsTab: undefined;
};

type ShellRoutes = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Menu: undefined;
  Help: undefined;
  Privacy: undefined;
};

/** Params are written to the browser's address, so they must be JSON and hold nothing private. */
export type StackRoutes = ShellRoutes &
  BuilderRoutes &
  ChallengesRoutes &
  ImportsRoutes &
  PeopleRoutes &
  PlayerRoutes &
  PracticeRoutes &
  ProfileRoutes &
  QuestionsRoutes &
  ResultsRoutes &
  SeriesRoutes &
  StudyRoutes &
  TestResultsRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

export type StackScreen = {
  [Name in keyof StackRoutes]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    roles: readonly Role[];
    /** The tab that this screen belongs to, if it shows the tab bar. */
    tab?: keyof TabRoutes;
    options?: NativeStackNavigationOptions;
  };
}[keyof StackRoutes];
