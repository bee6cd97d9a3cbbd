import { correctionRoutes } from '@ankpath/core/contract/corrections';
import { resultRoutes } from '@ankpath/core/contract/results';
import { insertOpenAttempts } from '@ankpath/dev/testing/cohort';
import { test } from '@ankpath/dev/testing/fixtures';
import {
  publishTestPaper,
  releaseSolutions,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { expect } from 'vitest';

/** Above 500 attempts, question statistics are refreshed by a job and not by their reader. */
const CLASSMATE_COUNT = 510;

test('Review withholds a count made against an old key until the recount', async ({
  server,
  college,
}) => {
  const { student } = college;
  const classmates = Array.from({ length: CLASSMATE_COUNT }, (_, index) => ({
    collegeId: `LARGE${index}`,
    name: 'Classmate',
    role: 'student',
    campusId: college.campus.id,
    passwordHash: '',
    createdAt: server.clock.now(),
  }));
  await server.context.db.insertInto('users').values(classmates).execute();
  const paper = await publishTestPaper(server, college, { scope: 'national', questions: 1 });
  const params = { id: (await completeTestAttempt(server, student, paper, [3])).id };
  await insertOpenAttempts(server.context, paper.id);
  await releaseSolutions(server, paper);
  await college.headOffice.call(correctionRoutes.createCorrection, {
    params: { id: paper.id },
    input: { questionId: paper.questionIds[0], accepted: [3], reason: 'Misprinted key' },
  });
  const getFeedback = async () =>
    (await student.call(resultRoutes.getReview, { params })).questions[0].feedback;

  expect(await getFeedback()).toMatchObject({ marks: 4, correctCount: null });
  await server.runDueJobs();
  expect(await getFeedback()).toMatchObject({ marks: 4, correctCount: 1 });
});
