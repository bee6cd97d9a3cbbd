import builder from './builder.json';
import challenges from './challenges.json';
import common from './common.json';
import help from './help.json';
import home from './home.json';
import imports from './imports.json';
import menu from './menu.json';
import people from './people.json';
import player from './player.json';
import practice from './practice.json';
import privacy from './privacy.json';
import profile from './profile.json';
import progress from './progress.json';
import questions from './questions.json';
import requests from './requests.json';
import results from './results.json';
import series from './series.json';
import signIn from './signIn.json';
import study from './study.json';
import testResults from './testResults.json';
import tests from './tests.json';

export default {
  builder,
  challenges,
  common,
  help,
  home,
  imports,
  menu,
  people,
  player,
  practice,
  privacy,
  profile,
  progress,
  questions,
  requests,
  results,
  series,
  signIn,
  study,
  testResults,
  tests,
};
