/** An error with the same `details.reason` as a callable's refusal, so the app translates both alike. */
export class ReasonError extends Error {
  constructor(reason, message, parameters = {}) {
    super(message);
    this.name = 'ReasonError';
    this.details = { reason, ...parameters };
  }
}
