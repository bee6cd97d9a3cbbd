import { APICallError } from 'ai';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { ModelRequest } from './modelClient';

export class ModelUnavailableError extends HttpError {
  constructor(message: string) {
    super(503, 'model_unavailable', message);
  }
}

interface ModelCall<Result> {
  request: ModelRequest;
  /** Throws if the model's text is unusable. */
  parseReply(text: string): Result;
  /** Shown to the student on any failure. */
  failureMessage: string;
}

/** Throws a 503 if no model is configured, the call fails, or `parseReply` rejects the reply. */
export async function callModel<Result>(
  { model, log }: ServerContext,
  { request, parseReply, failureMessage }: ModelCall<Result>,
): Promise<Result> {
  if (!model) {
    throw new ModelUnavailableError(failureMessage);
  }
  try {
    return parseReply(await model.generateReply(request));
  } catch (error) {
    // The error's message is not logged, because it can quote the conversation.
    const statusCode = APICallError.isInstance(error) ? error.statusCode : undefined;
    log.warn({ errorType: (error as Error).name, statusCode }, 'Model call failed');
    throw new ModelUnavailableError(failureMessage);
  }
}
