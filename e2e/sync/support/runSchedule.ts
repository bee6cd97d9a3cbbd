import { ChangeLog } from './changeLog';
import type { Exam } from './exam';
import { RETRY_AFTER_MS } from './network';
import type { Phone } from './phone';

/** Runs `steps` on two phones of one student. Returns the saved changes that the server lacks. */
export async function runSchedule(exam: Exam, steps, isFirstPhoneDestroyed: boolean) {
  const { timeline, paper } = exam;
  const phones = [exam.phone, await exam.resumeOnNewPhone()];
  const changeLog = new ChangeLog();
  let answerCount = 0;

  function changeValue(phone: Phone, questionIndex: number, value: string | null) {
    if (phone.attempt) {
      phone.answerQuestion(questionIndex, value, 'numeric');
      if (phone.getPhase() === 'answering') {
        changeLog.recordChange(phone, questionIndex, value);
      }
    }
  }

  const actions = {
    wait: (_phone, step) => timeline.advanceTime(step.durationMs),
    // Every value is distinct, so a value on the server identifies its change.
    answer: (phone, step) => changeValue(phone, step.questionIndex, String(++answerCount)),
    clear: (phone, step) => changeValue(phone, step.questionIndex, null),
    view: (phone, step) => phone.attempt?.openQuestion(paper.questionIds[step.questionIndex]),
    mark: (phone, step) => phone.attempt?.toggleMark(paper.questionIds[step.questionIndex]),
    injectFault: (phone, step) => phone.network.faults.push(step.fault),
    setNetwork: (phone, step) => (phone.network.isOnline = step.isOnline),
    replayRequest: ({ network: { requests } }, step) =>
      requests[step.requestIndex % requests.length].replay(),
    restart: (phone, step) => phone.restartApp(step.durationMs),
    sleep: (phone, step) => phone.sleepFor(step.durationMs),
    setWallClock: (phone, step) => (phone.wallOffsetMs = step.wallOffsetMs),
    setDisk: (phone, step) => (phone.disk.isFull = step.isFull),
    async signOutAndIn(phone, step) {
      phone.signOut();
      await timeline.advanceTime(step.durationMs);
      await phone.signIn();
    },
    submit(phone) {
      changeLog.recordSubmit(phone);
      phone.attempt?.submitAttempt();
    },
  };

  function recordStatuses() {
    phones.filter(phone => phone.attempt).forEach(phone => changeLog.recordStatus(phone));
  }

  for (const step of steps) {
    await actions[step.kind](phones[step.phoneIndex], step);
    recordStatuses();
  }

  const destroyedPhone = isFirstPhoneDestroyed ? phones[0] : undefined;
  destroyedPhone?.killApp();
  for (const phone of phones) {
    phone.disk.isFull = false;
    phone.network.faults = [];
    phone.reconnectNetwork();
  }
  const untilSolutionsMs = Date.parse(paper.solutionsAt) - timeline.getTimeMs();
  await timeline.advanceTime(Math.max(untilSolutionsMs, 3 * RETRY_AFTER_MS));
  recordStatuses();

  const attempt = await exam.getServerAttempt();
  const answers = paper.questionIds.map(questionId => attempt.answers[questionId]);
  return {
    lostChanges: changeLog.findLostChanges(attempt, answers, destroyedPhone),
    unfinishedPhoneCount: phones.filter(phone => phone.attempt && phone.getPhase() !== 'finished')
      .length,
    score: attempt.score,
    values: answers.map(answer => answer?.value ?? null),
  };
}
