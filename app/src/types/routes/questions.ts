export type QuestionsRoutes = {
  /** With `isCopy`, a new question starts from the text of `questionId`. */
  QuestionEditor: { questionId?: string; isCopy?: boolean } | undefined;
  Syllabus: undefined;
  SyllabusChapter: { chapterId: string };
  RemedyEditor: { topicId: string };
};
