/** An expected failure. Screens choose the user's words by `code`; `message` is for developers. */
export class AppError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}
