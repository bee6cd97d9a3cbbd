import { setImmediate } from 'node:timers/promises';
import type { AdjustableClock } from '@ankpath/dev/clock';

interface Timer {
  dueMs: number;
  callback(): void;
}

/** One launch of the app. Its monotonic clock and timers stand still while it is not running. */
export class AppProcess {
  monotonicMs = 0;
  isRunning = true;
  readonly timers = new Set<Timer>();

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueMs: this.monotonicMs + Math.ceil(delayMs), callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Never resolves if the process is killed first. */
  waitFor(delayMs: number) {
    return new Promise<void>(resolve => this.startTimer(resolve, delayMs));
  }
}

/** Moves the server's manual clock and the timers of every simulated phone together. */
export class Timeline {
  private readonly processes: AppProcess[] = [];
  private readonly pendingRequests = new Set<Promise<unknown>>();

  constructor(private readonly serverClock: AdjustableClock) {}

  getTimeMs() {
    return this.serverClock.now().getTime();
  }

  startProcess() {
    const process = new AppProcess();
    this.processes.push(process);
    return process;
  }

  /** Simulated time stands still while a real HTTP request runs. */
  trackRequest<Reply>(request: Promise<Reply>) {
    this.pendingRequests.add(request);
    return request.finally(() => this.pendingRequests.delete(request));
  }

  async advanceTime(durationMs: number) {
    const endMs = this.getTimeMs() + durationMs;
    while (true) {
      await this.waitForRequests();
      const next = this.findNextTimer();
      if (!next || this.getTimeMs() + next.delayMs > endMs) {
        this.advanceClocks(endMs - this.getTimeMs());
        return;
      }
      this.advanceClocks(next.delayMs);
      next.process.timers.delete(next.timer);
      next.timer.callback();
    }
  }

  private async waitForRequests() {
    do {
      await Promise.allSettled(this.pendingRequests);
      await setImmediate();
    } while (this.pendingRequests.size > 0);
  }

  private getRunningProcesses() {
    return this.processes.filter(process => process.isRunning);
  }

  private findNextTimer() {
    return this.getRunningProcesses()
      .flatMap(process =>
        [...process.timers].map(timer => ({
          process,
          timer,
          delayMs: timer.dueMs - process.monotonicMs,
        })),
      )
      .sort((left, right) => left.delayMs - right.delayMs)
      .at(0);
  }

  private advanceClocks(durationMs: number) {
    this.serverClock.advanceTime(durationMs);
    for (const process of this.getRunningProcesses()) {
      process.monotonicMs += durationMs;
    }
  }
}
