import type { PreviewQuestion, TestPreview } from '@ankpath/core/contract/tests';
import type { Actor } from '@ankpath/core/rules/access';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { attachGlyphs } from '../typesetting/glyphs';
import { getCachedContents } from './cachedContents';
import { assertUsableQuestions, buildSections, getDraftQuestions } from './draftContents';
import { getPaperHeader } from './paperContent';
import { getPaperKey } from './paperKey';
import { getReadableTest } from './staffAccess';
import { getQuestionIds } from './testQueries';

type PreviewBody = Pick<TestPreview, 'sections' | 'questions'>;

async function getPublishedBody(db: Database, testId: string): Promise<PreviewBody> {
  const key = await getPaperKey(db, testId);
  const contents = await getCachedContents(db, testId);
  const questions = key.questions.flatMap(({ index, accepted, dropped }) => {
    const content = contents[index];
    return content ? { ...content, accepted, dropped } : [];
  });
  return { sections: key.sections, questions };
}

async function getDraftBody(db: Database, testId: string): Promise<PreviewBody> {
  const draftQuestions = await getDraftQuestions(db, testId);
  const questions = draftQuestions.map((question): PreviewQuestion => {
    const { id, type, subjectId, stem, options, solution, answer } = question;
    return { id, type, subjectId, stem, options, solution, accepted: [answer], dropped: false };
  });
  return { sections: buildSections(draftQuestions), questions };
}

export async function previewTest(
  { db, clock }: ServerContext,
  actor: Actor,
  testId: string,
): Promise<TestPreview> {
  const now = clock.now();
  const test = await getReadableTest(db, actor, testId, now);
  if (test.publishedAt) {
    return attachGlyphs(db, { ...getPaperHeader(test), ...(await getPublishedBody(db, testId)) });
  }
  // A nationwide paper may have taken one of the questions since the draft was saved.
  await assertUsableQuestions(db, actor, await getQuestionIds(db, testId), now);
  return attachGlyphs(db, { ...getPaperHeader(test), ...(await getDraftBody(db, testId)) });
}
