/** Some of a paper's questions, such as those of one finding. */
export interface QuestionSelection {
  label?: string;
  questionIds: string[];
}

export type ResultsRoutes = {
  Result: { attemptId: string };
  Review: { attemptId: string; selection?: QuestionSelection };
  MissedTestSolutions: { testId: string };
};
