import type { ErrorReply } from '@ankpath/core/contract/common';
import {
  buildPath,
  hasQueryInput,
  type Route,
  type RouteArguments,
} from '@ankpath/core/contract/route';

type CallArguments<Path extends string, Input> = RouteArguments<Path, Input> & { file?: File };

type RouteMethod<Result> = <Path extends string, Input>(
  route: Route<Path, Input>,
  args?: CallArguments<Path, NoInfer<Input>>,
) => Promise<Result>;

export interface ApiClient {
  /** Returns the JSON reply, and throws unless the status is 2xx. */
  call<Path extends string, Input, Reply>(
    route: Route<Path, Input, Reply>,
    args?: CallArguments<Path, NoInfer<Input>>,
  ): Promise<Reply>;
  /** Returns the error reply, and throws if the status is 2xx. */
  callExpectingError: RouteMethod<ErrorReply & { status: number }>;
  /** Returns the raw response, whatever its status. */
  sendRequest: RouteMethod<Response>;
}

interface RawArguments {
  params?: Record<string, string>;
  input?: unknown;
  file?: File;
}

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  function sendRequest(
    route: Route,
    { params, input, file }: RawArguments = {},
  ): Promise<Response> {
    const url = new URL(buildPath(route.path, params), baseUrl);
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    let body: string | FormData | undefined;
    if (hasQueryInput(route)) {
      const entries = Object.entries(input ?? {}).filter(([, value]) => value !== undefined);
      entries.forEach(([name, value]) => url.searchParams.set(name, String(value)));
    } else if (input !== undefined) {
      headers.set('content-type', 'application/json');
      body = JSON.stringify(input);
    }
    if (file) {
      body = new FormData();
      body.set('file', file);
    }
    return fetch(url, { method: route.method, headers, body });
  }

  async function assertOutcome(route: Route, response: Response, ok: boolean): Promise<void> {
    if (response.ok !== ok) {
      throw new Error(
        `${route.method} ${route.path} returned ${response.status}: ${await response.text()}`,
      );
    }
  }

  return {
    sendRequest,
    async call<Reply>(route: Route, args?: RawArguments) {
      const response = await sendRequest(route, args);
      await assertOutcome(route, response, true);
      return (await response.json()) as Reply;
    },
    async callExpectingError(route: Route, args?: RawArguments) {
      const response = await sendRequest(route, args);
      await assertOutcome(route, response, false);
      return { ...((await response.json()) as ErrorReply), status: response.status };
    },
  };
}
