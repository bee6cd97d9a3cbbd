export type StudyRoutes = {
  ChapterFormulas: { chapterId: string };
  ChapterMaterial: { chapterId: string };
  Plan: { kind: 'revision' | 'backlog' };
  Mentor: undefined;
};
