/** A request that is turned down. The message is for the user; `extra` joins it in the reply. */
export class Refusal extends Error {
  constructor(statusCode, message, extra = {}) {
    super(message);
    this.statusCode = statusCode;
    this.extra = extra;
  }
}

/** Something that the operator can put right, so it is printed with no stack. */
export class OperatorError extends Error {}
