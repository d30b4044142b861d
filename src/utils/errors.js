/** Returns an Error with a `code` that callers can branch on. */
export const createCodedError = (code, message) =>
  Object.assign(new Error(message), {code});
