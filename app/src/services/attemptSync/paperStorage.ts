import type { Paper, PaperQuestion } from '@ankpath/core/contract/attempts';
import type { KeyValueStorage } from './environment';

const FORMAT_VERSION = 1;

// Each question has a key of its own, because Android cannot read a value over about 2 MB.
interface PaperIndex extends Omit<Paper, 'questions'> {
  questionIds: string[];
}

function getKey(attemptId: string, name: string): string {
  return `papers/v${FORMAT_VERSION}/${attemptId}/${name}`;
}

export function writePaper(
  storage: KeyValueStorage,
  attemptId: string,
  { questions, ...paper }: Paper,
): Promise<void> {
  const index: PaperIndex = { ...paper, questionIds: questions.map(question => question.id) };
  const values = { [getKey(attemptId, 'index')]: JSON.stringify(index) };
  for (const question of questions) {
    values[getKey(attemptId, question.id)] = JSON.stringify(question);
  }
  return storage.setMany(values);
}

/** Returns null if no paper is stored, and throws if it is incomplete. */
export async function readPaper(
  storage: KeyValueStorage,
  attemptId: string,
): Promise<Paper | null> {
  const [indexJson] = Object.values(await storage.getMany([getKey(attemptId, 'index')]));
  if (!indexJson) {
    return null;
  }
  const { questionIds, ...paper } = JSON.parse(indexJson) as PaperIndex;
  const keys = questionIds.map(questionId => getKey(attemptId, questionId));
  const values = await storage.getMany(keys);
  return { ...paper, questions: keys.map(key => JSON.parse(values[key] ?? '') as PaperQuestion) };
}

export async function removePaper(storage: KeyValueStorage, attemptId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(getKey(attemptId, ''))));
}
