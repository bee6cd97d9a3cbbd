import { createApiClient, type ApiClient } from '@ankpath/app/src/services/api/apiClient';
import { ApiError } from '@ankpath/app/src/services/api/apiError';
import type { ExamClock } from '@ankpath/app/src/services/examClock';
import type { Route } from '@ankpath/core/contract/route';
import type { AppProcess, Timeline } from './timeline';

export const SLOW_REPLY_MS = 3_000;
export const RETRY_AFTER_MS = 30_000;

export const FAULTS = ['dropRequest', 'dropReply', 'slowReply', 'overload'] as const;
export type Fault = (typeof FAULTS)[number];

interface RecordedRequest {
  route: Route;
  token: string;
  sentAtMs: number;
  /** Sends the request to the server again, and shows the phone no reply. */
  replay(): Promise<unknown>;
}

/** One phone's connection: the app's real API client, with faults injected around it. */
export class Network {
  isOnline = true;
  /** Each applies to one request, in order. */
  faults: Fault[] = [];
  /** Every request that the phone tried, delivered or not. */
  readonly requests: RecordedRequest[] = [];

  constructor(
    private readonly serverUrl: string,
    private readonly timeline: Timeline,
  ) {}

  findRequests(route: Route) {
    return this.requests.filter(request => request.route === route);
  }

  createClient(token: string, process: AppProcess, clock: ExamClock): ApiClient {
    return {
      call: async (route, args) => {
        const correctClock = clock.prepareCorrection();
        const replay = () => this.deliverRequest(token, route, args);
        this.requests.push({ route, token, sentAtMs: this.timeline.getTimeMs(), replay });
        const fault = this.isOnline ? this.faults.shift() : 'dropRequest';
        if (fault === 'dropRequest') {
          throw new ApiError('offline');
        }
        if (fault === 'overload') {
          throw new ApiError('busy', { code: 'overloaded', retryAfterMs: RETRY_AFTER_MS });
        }
        const { reply, serverMs } = await this.deliverRequest(token, route, args);
        if (fault === 'dropReply') {
          throw new ApiError('timeout');
        }
        await process.waitFor(fault === 'slowReply' ? SLOW_REPLY_MS : 0);
        correctClock(serverMs);
        return reply;
      },
    };
  }

  /** `reply` has settled. Throws if the server cannot be reached. */
  private async deliverRequest(token: string, route: Route, args) {
    let serverMs: number | undefined;
    const client = createApiClient({
      getBaseUrl: () => this.serverUrl,
      getToken: () => token,
      prepareClockCorrection: () => timeMs => (serverMs = timeMs),
    });
    const reply = this.timeline.trackRequest(client.call(route, args));
    await reply.catch(error => {
      if (serverMs === undefined) {
        throw error;
      }
    });
    return { reply, serverMs };
  }
}
