import { questionRoutes } from '@ankpath/core/contract/questions';
import { syllabusRoutes } from '@ankpath/core/contract/syllabus';
import { test } from '@ankpath/dev/testing/fixtures';
import { describe, expect } from 'vitest';
import { prepareDatabase } from '../prepareDatabase';
import { loadStarter } from './loadStarter';
import { readStarterChapters } from './readContent';

async function findChapter(user, name) {
  const { subjects } = await user.call(syllabusRoutes.getSyllabus);
  return subjects.flatMap(subject => subject.chapters).find(chapter => chapter.name === name);
}

async function loadAndListChapter(server, user, name) {
  await loadStarter(server.context, { chapterNames: [name] });
  const { id: chapterId } = await findChapter(user, name);
  return (await user.call(questionRoutes.listQuestions, { input: { chapterId } })).items;
}

async function countContentQuestions(name) {
  return (await readStarterChapters()).find(chapter => chapter.name === name).questions.length;
}

test('servers that start together load the syllabus once', async ({ server, college }) => {
  await Promise.all([1, 2, 3].map(() => prepareDatabase(server.context)));
  const { subjects } = await college.teacher.call(syllabusRoutes.getSyllabus);
  expect(subjects.flatMap(subject => subject.chapters)).toHaveLength(
    (await readStarterChapters()).length,
  );
});

test('starter questions are open for practice and marked model-written', async ({
  server,
  college,
}) => {
  const questions = await loadAndListChapter(server, college.teacher, 'Evolution');
  expect(questions).toHaveLength(await countContentQuestions('Evolution'));
  for (const question of questions) {
    expect(question).toMatchObject({ openForPractice: true, modelWritten: true, canEdit: false });
  }
});

test('loaders that run together add each question once', async ({ server }) => {
  const options = { chapterNames: ['Ecosystem'] };
  const [first, second] = await Promise.all([1, 2].map(() => loadStarter(server.context, options)));
  expect(first.addedQuestionCount + second.addedQuestionCount).toBe(
    await countContentQuestions('Ecosystem'),
  );
});

test('loading again keeps what staff changed', async ({ server, college }) => {
  const { headOffice } = college;
  const [{ id }] = await loadAndListChapter(server, headOffice, 'Plant Kingdom');
  const original = await headOffice.call(questionRoutes.getQuestion, { params: { id } });
  const changes = { stem: 'Edited stem', openForPractice: false };
  await headOffice.call(questionRoutes.updateQuestion, {
    params: { id },
    input: { ...original, ...changes },
  });

  const summary = await loadStarter(server.context, { chapterNames: ['Plant Kingdom'] });

  expect(summary.addedQuestionCount).toBe(0);
  const question = await headOffice.call(questionRoutes.getQuestion, { params: { id } });
  expect(question).toMatchObject({ ...changes, modelWritten: false });
});

test('questions find a topic that staff renamed', async ({ server, college }) => {
  await prepareDatabase(server.context);
  const [{ id }] = (await findChapter(college.admin, 'Animal Kingdom')).topics;
  await college.admin.call(syllabusRoutes.renameTopic, {
    params: { id },
    input: { name: 'Renamed' },
  });
  const questions = await loadAndListChapter(server, college.admin, 'Animal Kingdom');
  expect(questions.map(question => question.topicName)).toContain('Renamed');
});

describe('content from a later release', () => {
  /** Leaves the database as an earlier release, without the chapter's first topic, made it. */
  async function removeFirstTopic(server, user, chapterName) {
    await prepareDatabase(server.context);
    const chapter = await findChapter(user, chapterName);
    const [topic] = chapter.topics;
    await server.context.db.deleteFrom('topics').where('id', '=', topic.id).execute();
    return { chapter, topicName: topic.name };
  }

  test('adds a new chapter', async ({ server, college }) => {
    await prepareDatabase(server.context);
    const { id } = await findChapter(college.admin, 'Gravitation');
    await server.context.db.deleteFrom('topics').where('chapterId', '=', id).execute();
    await server.context.db.deleteFrom('chapters').where('id', '=', id).execute();

    const questions = await loadAndListChapter(server, college.admin, 'Gravitation');

    expect(questions).toHaveLength(await countContentQuestions('Gravitation'));
  });

  test('adds a new topic', async ({ server, college }) => {
    const { topicName } = await removeFirstTopic(server, college.admin, 'Waves');
    const questions = await loadAndListChapter(server, college.admin, 'Waves');
    expect(questions.map(question => question.topicName)).toContain(topicName);
  });

  test('uses a topic that staff added under the same name', async ({ server, college }) => {
    const { chapter, topicName } = await removeFirstTopic(server, college.admin, 'Atoms');
    const input = { chapterId: chapter.id, name: topicName.toUpperCase() };
    const staffTopic = await college.admin.call(syllabusRoutes.createTopic, { input });

    const questions = await loadAndListChapter(server, college.admin, 'Atoms');

    expect(questions.map(question => question.topicId)).toContain(staffTopic.id);
  });

  test('uses a starter topic that staff renamed to the same name', async ({ server, college }) => {
    const { chapter, topicName } = await removeFirstTopic(server, college.admin, 'Nuclei');
    const params = { id: chapter.topics[1].id };
    await college.admin.call(syllabusRoutes.renameTopic, { params, input: { name: topicName } });

    const questions = await loadAndListChapter(server, college.admin, 'Nuclei');

    expect(questions).toHaveLength(await countContentQuestions('Nuclei'));
  });
});
