import type { TestCollege } from '@ankpath/dev/testing/accounts';
import {
  getTestAttempt,
  publishTestPaper,
  type TestPaperOptions,
} from '@ankpath/dev/testing/tests';
import type { TestServer } from '@ankpath/dev/testing/testServer';
import { Phone } from './phone';
import { Timeline } from './timeline';

/** Publishes a test. `launchPhone` returns a new phone on which `college.student` is signed in. */
export async function publishExam(
  server: TestServer,
  college: TestCollege,
  options?: TestPaperOptions,
) {
  const paper = await publishTestPaper(server, college, options);
  const timeline = new Timeline(server.clock);
  async function launchPhone(wallOffsetMs = 0) {
    const phone = new Phone(server.url, timeline, paper, college.student);
    phone.wallOffsetMs = wallOffsetMs;
    await phone.launchApp();
    return phone;
  }
  return { paper, timeline, launchPhone };
}

/** Publishes a test, and starts `college.student`'s attempt on `phone`. */
export async function startExam(
  server: TestServer,
  college: TestCollege,
  { wallOffsetMs, ...options }: TestPaperOptions & { wallOffsetMs?: number } = {},
) {
  const exam = await publishExam(server, college, options);
  const phone = await exam.launchPhone(wallOffsetMs);
  const { id } = await phone.startAttempt();
  const getServerAttempt = () => getTestAttempt(college.student, { id });
  return {
    ...exam,
    phone,
    getServerAttempt,
    /** In paper order. */
    async getServerAnswers() {
      const { answers } = await getServerAttempt();
      return exam.paper.questionIds.map(questionId => answers[questionId]);
    },
    async getServerValues() {
      const { answers } = await getServerAttempt();
      return exam.paper.questionIds.map(questionId => answers[questionId]?.value ?? null);
    },
    async resumeOnNewPhone() {
      const newPhone = await exam.launchPhone();
      await newPhone.startAttempt();
      return newPhone;
    },
  };
}

export type Exam = Awaited<ReturnType<typeof startExam>>;
