import { ApiError } from '@ankpath/app/src/services/api/apiError';
import { startPaperDownload } from '@ankpath/app/src/services/attemptSync/paperDownload';
import { figureRoutes } from '@ankpath/core/contract/figures';
import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import { createPictureFile } from '@ankpath/dev/testing/figures';
import { test } from '@ankpath/dev/testing/fixtures';
import { expect } from 'vitest';
import { startExam } from './support/exam';

function buildFigureQuestions(teacher, questionCount) {
  return Promise.all(
    Array.from({ length: questionCount }, async (_, index) => {
      const file = await createPictureFile(20 + index, 20);
      const { id } = await teacher.call(figureRoutes.uploadFigure, { file });
      return { stem: `![Circuit ${index}](figure:${id})` };
    }),
  );
}

/** `beforeFigure` runs before each figure's request, with the number of that request from 1. */
function startDownload(phone, beforeFigure = _requestNumber => {}) {
  const client = phone.createClient();
  const download = { progress: undefined, storedFigureIds: [] };
  let requestCount = 0;
  startPaperDownload(phone.environment, {
    attemptId: phone.attempt.id,
    client,
    async storeFigure(id) {
      beforeFigure(++requestCount);
      await client.call(figureRoutes.getFigure, { params: { id } });
      download.storedFigureIds.push(id);
    },
    onProgress: progress => (download.progress = progress),
  });
  return download;
}

test('60 figures are each stored once although the network dies after the fifth', async ({
  server,
  college,
}) => {
  const questions = await buildFigureQuestions(college.teacher, 60);
  const { phone, timeline } = await startExam(server, college, { questions });
  const download = startDownload(phone, requestNumber => {
    if (requestNumber === 6) {
      phone.network.isOnline = false;
    }
  });
  await timeline.advanceTime(MINUTE_MS);
  expect(download.progress).toMatchObject({ figureCount: 60, missingFigureCount: 55 });

  phone.network.isOnline = true;
  await timeline.advanceTime(21 * SECOND_MS);

  expect(download.progress).toMatchObject({ missingFigureCount: 0, error: null });
  expect(download.storedFigureIds).toHaveLength(60);
});

test('a figure that fails does not delay the others', async ({ server, college }) => {
  const questions = await buildFigureQuestions(college.teacher, 6);
  const { phone, timeline } = await startExam(server, college, { questions });

  const download = startDownload(phone, requestNumber => {
    if (requestNumber <= 3) {
      throw new ApiError('failed', { status: 500 });
    }
  });
  await timeline.advanceTime(SECOND_MS / 2);

  expect(download.storedFigureIds).toHaveLength(3);
});

test('a paper whose request fails is requested again', async ({ server, college }) => {
  const { phone, timeline } = await startExam(server, college);
  phone.network.faults.push('dropRequest', 'dropReply');

  const download = startDownload(phone);
  await timeline.advanceTime(10 * SECOND_MS);

  expect(download.progress.paper.questions).toHaveLength(3);
});

test('a paper that the disk refused at first opens offline after a restart', async ({
  server,
  college,
}) => {
  const { phone, timeline } = await startExam(server, college);
  phone.disk.isFull = true;
  const firstDownload = startDownload(phone);
  await timeline.advanceTime(SECOND_MS);
  phone.disk.isFull = false;
  phone.network.isOnline = false;
  await timeline.advanceTime(10 * SECOND_MS);

  await phone.restartApp();
  const secondDownload = startDownload(phone);
  await timeline.advanceTime(SECOND_MS);

  expect(secondDownload.progress).toMatchObject({
    paper: firstDownload.progress.paper,
    error: null,
  });
});
