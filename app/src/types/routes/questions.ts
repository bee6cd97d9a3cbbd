export type QuestionsRoutes = {
  QuestionEditor: { questionId?: string } | undefined;
};
