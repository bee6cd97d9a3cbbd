interface HttpErrorDetails {
  field?: string;
  retryAfterSeconds?: number;
}

/** An expected failure. The app shows `message` to the user as it is. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: HttpErrorDetails = {},
  ) {
    super(message);
  }
}

export class InvalidInputError extends HttpError {
  constructor(message: string, field?: string) {
    super(400, 'invalid_input', message, { field });
  }
}

export class ForbiddenError extends HttpError {
  constructor(message: string = 'You are not allowed to do this.') {
    super(403, 'forbidden', message);
  }
}

/** Also for records that exist but are hidden from the caller. */
export class NotFoundError extends HttpError {
  constructor(recordName: string) {
    super(404, 'not_found', `This ${recordName} was not found.`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string, field?: string) {
    super(409, code, message, { field });
  }
}

export class OverloadedError extends HttpError {
  constructor(retryAfterSeconds: number) {
    super(429, 'overloaded', 'The server is busy. Try again in a moment.', { retryAfterSeconds });
  }
}
