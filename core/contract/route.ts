import type { ObjectSchema } from 'joi';
import type { Role } from './common';

export type Access = 'public' | readonly Role[];

export const STUDENTS: readonly Role[] = ['student'];
export const STAFF: readonly Role[] = ['teacher', 'admin'];
export const ADMINS: readonly Role[] = ['admin'];
export const ALL_ROLES: readonly Role[] = ['student', 'teacher', 'admin'];

/** Every reply carries the server's clock in this header, as epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Carries a reply's type for the compiler. It has no runtime content. */
interface ReplyType<Reply> {
  readonly type?: Reply;
}

export function declareReply<Reply>(): ReplyType<Reply> {
  return {};
}

/** The reply type of a route that sends a file instead of JSON. */
export interface FileReply {
  readonly file: true;
}

export type EmptyReply = Record<string, never>;

export interface Route<
  Path extends string = string,
  Input = unknown,
  Reply = unknown,
  Allowed extends Access = Access,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Every `:parameter` is a UUID. */
  path: Path;
  access: Allowed;
  input?: ObjectSchema<Input>;
  /** Set on routes whose body is one multipart part named `file`. */
  upload?: { maxBytes: number };
  reply: ReplyType<Reply>;
}

export function defineRoute<Path extends string, Reply, Allowed extends Access, Input = undefined>(
  route: Route<Path, Input, Reply, Allowed>,
): Route<Path, Input, Reply, Allowed> {
  return route;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type PathParams<Path extends string> = Record<ParamNames<Path>, string>;

/** What a client passes to call a route: `params` and `input`, each only if the route has it. */
export type RouteArguments<Path extends string, Input> = ([ParamNames<Path>] extends [never]
  ? { params?: undefined }
  : { params: PathParams<Path> }) &
  ([Input] extends [undefined] ? { input?: undefined } : { input: Input });

export function buildPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
}

/** Whether `input` travels in the query string. Otherwise it is the JSON body. */
export function hasQueryInput(route: Pick<Route, 'method' | 'upload'>): boolean {
  return route.method === 'GET' || route.method === 'DELETE' || route.upload !== undefined;
}
