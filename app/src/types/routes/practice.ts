type PracticeMode = 'standard' | 'ncert' | 'mhtcet' | 'foundation' | 'speed';

export type PracticeRoutes = {
  DangerAreas: undefined;
  PracticeSetup: { mode?: PracticeMode } | undefined;
  PracticeSession: { mode: PracticeMode; chapterId: string; topicId?: string };
};
