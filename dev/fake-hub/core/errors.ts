/** Becomes the `error` of a socket result. */
export class CommandError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** Becomes a plain-text 401 and counts as a failed login. */
export class UnauthorizedError extends Error {}
