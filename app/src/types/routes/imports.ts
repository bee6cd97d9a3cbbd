export type ImportsRoutes = {
  Import: { kind: 'users' | 'questions' };
};
