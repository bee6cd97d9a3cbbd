interface OrderedQuestion {
  id: string;
  subjectId: string;
}

export function exchangeIds(ids: readonly string[], firstId: string, secondId: string): string[] {
  const replacements = { [firstId]: secondId, [secondId]: firstId };
  return ids.map(id => replacements[id] ?? id);
}

/** Moves the questions of `subjectId` to the front, so that their section comes first. */
export function moveSectionFirst(
  ids: readonly string[],
  questions: readonly OrderedQuestion[],
  subjectId: string,
): string[] {
  const sectionIds = questions
    .filter(question => question.subjectId === subjectId)
    .map(({ id }) => id);
  return [...new Set([...sectionIds, ...ids])];
}
