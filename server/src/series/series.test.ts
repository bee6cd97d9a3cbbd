import { seriesRoutes } from '@ankpath/core/contract/series';
import { DAY_MS } from '@ankpath/core/rules/time';
import { test } from '@ankpath/dev/testing/fixtures';
import { createTestSyllabus } from '@ankpath/dev/testing/questions';
import { createTestSeries } from '@ankpath/dev/testing/series';
import {
  createDraftPaper,
  getStamp,
  publishTestPaper,
  completeTestAttempt,
} from '@ankpath/dev/testing/tests';
import { describe, expect } from 'vitest';

async function listSeriesIds(user) {
  const { items } = await user.call(seriesRoutes.listSeries);
  return items.map(series => series.id);
}

describe('editing', () => {
  test('refuses a name that another series has, in any letter case', async ({
    server,
    college,
  }) => {
    const { name } = await createTestSeries(server);
    const { id } = await createTestSeries(server);
    const input = { name: name.toUpperCase(), stream: 'NEET' };
    const errors = [
      await college.admin.callExpectingError(seriesRoutes.createSeries, { input }),
      await college.admin.callExpectingError(seriesRoutes.updateSeries, { params: { id }, input }),
    ];
    expect(errors).toMatchObject(Array(2).fill({ status: 409, field: 'name' }));
  });

  test('deletes an empty series', async ({ server, college }) => {
    const { id } = await createTestSeries(server);
    await college.admin.call(seriesRoutes.deleteSeries, { params: { id } });
    expect(await listSeriesIds(college.admin)).not.toContain(id);
  });

  test('refuses to delete a series that holds a draft', async ({ server, college }) => {
    const { id } = await createTestSeries(server);
    await createDraftPaper(server, college, { scope: 'national', seriesId: id });
    const error = await college.admin.callExpectingError(seriesRoutes.deleteSeries, {
      params: { id },
    });
    expect(error.code).toBe('series_in_use');
  });
});

describe("a student's list", () => {
  test('leaves out a series with no published test', async ({ server, college }) => {
    const { id } = await createTestSeries(server);
    await createDraftPaper(server, college, { scope: 'national', seriesId: id });
    expect(await listSeriesIds(college.student)).not.toContain(id);
  });

  test("has another stream's series only once they sat one of its tests", async ({
    server,
    college,
  }) => {
    const { id } = await createTestSeries(server, { stream: 'NEET' });
    const paper = await publishTestPaper(server, college, { scope: 'national', seriesId: id });
    expect(await listSeriesIds(college.student)).not.toContain(id);
    await completeTestAttempt(server, college.student, paper, [0]);
    expect(await listSeriesIds(college.student)).toContain(id);
  });
});

describe('the calendar', () => {
  test('has the published tests by start time', async ({ server, college }) => {
    const { id } = await createTestSeries(server);
    const buildOptions = (title, day) => ({
      title,
      scope: 'national',
      seriesId: id,
      startAt: getStamp(server, day * DAY_MS),
      endAt: getStamp(server, 30 * DAY_MS),
    });
    await publishTestPaper(server, college, buildOptions('Mock 2', 14));
    await publishTestPaper(server, college, buildOptions('Mock 1', 7));
    await createDraftPaper(server, college, buildOptions('Mock 3', 21));
    const series = await college.student.call(seriesRoutes.getSeries, { params: { id } });
    expect(series).toMatchObject({
      testCount: 2,
      tests: [{ title: 'Mock 1' }, { title: 'Mock 2' }],
    });
  });

  test("names a test's chapters in syllabus order", async ({ server, college }) => {
    const { physics, chemistry } = await createTestSyllabus(server);
    const { id } = await createTestSeries(server);
    const chapters = [chemistry.chapters[0], physics.chapters[1], ...physics.chapters];
    const questions = chapters.map(chapter => ({ topicId: chapter.topics[0].id }));
    await publishTestPaper(server, college, { scope: 'national', seriesId: id, questions });
    const { tests } = await college.student.call(seriesRoutes.getSeries, { params: { id } });
    expect(tests[0].subjects).toEqual([
      { subjectName: 'Physics', chapterNames: ['Rotation', 'Optics'] },
      { subjectName: 'Chemistry', chapterNames: ['Ionic Equilibrium'] },
    ]);
  });
});
