/** An error that the UI shows as the translation `errors.<code>`, interpolated with details. */
export class CodedError extends Error {
  constructor(code, message, details = {}, options = undefined) {
    super(message, options);
    this.name = "CodedError";
    this.code = code;
    this.details = details;
  }
}
