import { createAttemptSync, type AttemptSync } from '@ankpath/app/src/services/attemptSync';
import { getPhase, getSaveStatus } from '@ankpath/app/src/services/attemptSync/attemptState';
import type { SyncEnvironment } from '@ankpath/app/src/services/attemptSync/environment';
import type { LocalAttempt } from '@ankpath/app/src/services/attemptSync/localAttempt';
import { createExamClock, type ExamClock } from '@ankpath/app/src/services/examClock';
import type { AnswerValue, QuestionType } from '@ankpath/core/contract/questions';
import type { Test } from '@ankpath/core/contract/tests';
import type { TestUser } from '@ankpath/dev/testing/accounts';
import { Disk } from './disk';
import { Network } from './network';
import type { AppProcess, Timeline } from './timeline';

/** Adding the golden ratio modulo 1 gives evenly spread, repeatable jitter. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** The app's real sync module and exam clock, on a simulated disk, network and pair of clocks. */
export class Phone {
  readonly disk = new Disk();
  readonly network: Network;
  /** How far the device's wall clock is ahead of the server. */
  wallOffsetMs = 0;
  process: AppProcess;
  environment: SyncEnvironment & { clock: ExamClock };
  /** The signed-in user's attempt. */
  attempt: LocalAttempt | undefined;
  private syncsByUserId: Map<string, AttemptSync>;
  private sync: AttemptSync | undefined;
  private random = 0;

  constructor(
    serverUrl: string,
    private readonly timeline: Timeline,
    private readonly test: Test,
    private readonly student: TestUser,
  ) {
    this.network = new Network(serverUrl, timeline);
  }

  async launchApp() {
    const process = this.timeline.startProcess();
    const storage = this.disk.openStorage(process);
    const clock = createExamClock({
      readMonotonicMs: () => process.monotonicMs,
      readWallMs: () => this.timeline.getTimeMs() + this.wallOffsetMs,
      storage,
    });
    await clock.restoreCheckpoint();
    this.process = process;
    this.environment = {
      clock,
      storage,
      startTimer: process.startTimer,
      getRandom: () => (this.random = (this.random + GOLDEN_RATIO) % 1),
      reportError: () => {},
    };
    this.syncsByUserId = new Map();
    await this.signIn();
  }

  killApp() {
    this.process.isRunning = false;
    this.sync = undefined;
    this.attempt = undefined;
  }

  async restartApp(downtimeMs = 0) {
    this.killApp();
    await this.timeline.advanceTime(downtimeMs);
    await this.launchApp();
  }

  async sleepFor(durationMs: number) {
    this.environment.clock.setForeground(false);
    this.process.isRunning = false;
    await this.timeline.advanceTime(durationMs);
    this.process.isRunning = true;
    this.environment.clock.setForeground(true);
    this.attempt?.resumeSync();
  }

  createClient(token = this.student.token) {
    return this.network.createClient(token, this.process, this.environment.clock);
  }

  async signIn(user: Pick<TestUser, 'id' | 'token'> = this.student) {
    const sync = this.syncsByUserId.get(user.id) ?? createAttemptSync(this.environment, user.id);
    this.syncsByUserId.set(user.id, sync);
    this.sync = sync;
    await sync.startSession({
      client: this.createClient(user.token),
      onChange: attempts => (this.attempt = attempts[0]),
    });
  }

  signOut() {
    this.sync.endSession();
    this.attempt = undefined;
  }

  /** Restores the network and reports it, as NetInfo does. */
  reconnectNetwork() {
    this.network.isOnline = true;
    this.attempt?.resumeSync();
  }

  async startAttempt() {
    const start = this.sync.startAttempt(this.test);
    await Promise.allSettled([start, this.timeline.advanceTime(0)]);
    return start;
  }

  openQuestion(questionIndex: number) {
    this.attempt.openQuestion(this.test.questionIds[questionIndex]);
  }

  answerQuestion(questionIndex: number, value: AnswerValue, type: QuestionType = 'single') {
    this.attempt.setValue({ id: this.test.questionIds[questionIndex], type }, value);
  }

  getState() {
    return this.attempt.store.getState();
  }

  getAnswer(questionIndex: number) {
    return this.getState().queue[this.test.questionIds[questionIndex]]?.answer;
  }

  getPhase() {
    return getPhase(this.getState());
  }

  getSaveStatus() {
    return getSaveStatus(this.getState());
  }

  getRemainingMs() {
    return Date.parse(this.getState().header.deadline) - this.environment.clock.getTimeMs();
  }
}
