const STORAGE_KEY = 'examClock';
/** The two device clocks are read at slightly different instants, and round differently. */
const CLOCK_NOISE_MS = 50;
const CHECKPOINT_INTERVAL_MS = 5_000;

export interface ExamClockOptions {
  /** Never runs back, but stands still during sleep and restarts with the process. */
  readMonotonicMs(): number;
  /** Runs during sleep, but the user can set it. */
  readWallMs(): number;
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
  };
  onStorageError?(error: unknown): void;
}

export interface ExamClock {
  /** The estimate of the server's time, in whole epoch milliseconds. */
  getTimeMs(): number;
  /**
   * Call before a request. Returns the function that corrects the clock, forwards or backwards,
   * from its reply. A reply that waited through a sleep carries an old time, and is ignored.
   */
  prepareCorrection(): (serverMs: number) => void;
  /** In the foreground only the monotonic clock counts, so changing the device's time has no effect. */
  setForeground(isForeground: boolean): void;
  /** Continues from the stored checkpoint. Call it once, before the first reading. */
  restoreCheckpoint(): Promise<void>;
}

interface Checkpoint {
  examMs: number;
  wallMs: number;
}

export function createExamClock(options: ExamClockOptions): ExamClock {
  const { readMonotonicMs, readWallMs, storage } = options;
  let monotonicMs = readMonotonicMs();
  let wallMs = readWallMs();
  let examMs = wallMs;
  let isInForeground = true;
  let hasServerTime = false;
  let sleepCount = 0;
  let checkpoint: Checkpoint | null = null;

  function setExamTime(timeMs: number): void {
    examMs = timeMs;
    monotonicMs = readMonotonicMs();
    wallMs = readWallMs();
    hasServerTime = true;
  }

  function isCheckpointStale(): boolean {
    if (!checkpoint) {
      return hasServerTime;
    }
    const changeMs = Math.max(
      Math.abs(examMs - checkpoint.examMs),
      Math.abs(wallMs - checkpoint.wallMs),
    );
    return changeMs >= CHECKPOINT_INTERVAL_MS;
  }

  function refreshCheckpoint(): void {
    if (isCheckpointStale()) {
      checkpoint = { examMs, wallMs };
      storage
        .setItem(STORAGE_KEY, JSON.stringify(checkpoint))
        .catch(error => options.onStorageError?.(error));
    }
  }

  function advanceTime(): void {
    const monotonicElapsedMs = readMonotonicMs() - monotonicMs;
    const wallElapsedMs = readWallMs() - wallMs;
    const hasSlept = !isInForeground && wallElapsedMs > monotonicElapsedMs + CLOCK_NOISE_MS;
    examMs += hasSlept ? wallElapsedMs : monotonicElapsedMs;
    sleepCount += hasSlept ? 1 : 0;
    monotonicMs += monotonicElapsedMs;
    wallMs += wallElapsedMs;
    refreshCheckpoint();
  }

  return {
    getTimeMs() {
      advanceTime();
      return Math.floor(examMs);
    },
    prepareCorrection() {
      advanceTime();
      const sleepCountAtRequest = sleepCount;
      return serverMs => {
        advanceTime();
        if (sleepCount === sleepCountAtRequest) {
          setExamTime(serverMs);
          refreshCheckpoint();
        }
      };
    },
    setForeground(isForeground) {
      advanceTime();
      isInForeground = isForeground;
    },
    async restoreCheckpoint() {
      const json = await storage.getItem(STORAGE_KEY);
      if (json !== null && !hasServerTime) {
        checkpoint = JSON.parse(json) as Checkpoint;
        setExamTime(checkpoint.examMs + Math.max(0, readWallMs() - checkpoint.wallMs));
      }
    },
  };
}
