import type { StackScreen } from '../../types/navigation';
import { builderScreens } from './builder';
import { challengesScreens } from './challenges';
import { importsScreens } from './imports';
import { peopleScreens } from './people';
import { playerScreens } from './player';
import { practiceScreens } from './practice';
import { profileScreens } from './profile';
import { questionsScreens } from './questions';
import { resultsScreens } from './results';
import { seriesScreens } from './series';
import { studyScreens } from './study';
import { testResultsScreens } from './testResults';

export const STACK_SCREENS: StackScreen[] = [
  ...builderScreens,
  ...challengesScreens,
  ...importsScreens,
  ...peopleScreens,
  ...playerScreens,
  ...practiceScreens,
  ...profileScreens,
  ...questionsScreens,
  ...resultsScreens,
  ...seriesScreens,
  ...studyScreens,
  ...testResultsScreens,
];
