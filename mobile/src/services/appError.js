/** An expected failure. `code` selects the text under `errors` in the locale files. */
export class AppError extends Error {
  constructor(code, { field, status, cause } = {}) {
    super(`operation failed with code ${code}`, { cause });
    this.name = 'AppError';
    this.code = code;
    this.field = field;
    this.status = status;
  }
}

/** Throws the result of a core validator, unless it is null. */
export function assertValid(errorCode, field) {
  if (errorCode !== null) throw new AppError(errorCode, { field });
}

/** A rejection handler for background work that is retried later. Programming errors still throw. */
export function ignoreAppError(error) {
  if (!(error instanceof AppError)) throw error;
}

/** Runs a call to device storage, and reports its failure as `storage_failed`. */
export async function runStorageOperation(operation) {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('storage_failed', { cause: error });
  }
}
