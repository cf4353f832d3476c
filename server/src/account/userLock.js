import { ApiError } from '../apiError.js';

/**
 * Runs `runWork(transaction, user)` while holding the user's row lock, which serialises all writes
 * to one account across instances. `user` is read under the lock. If the account was deleted in the
 * meantime, the error has `missingUserCode`.
 */
export function runWithUserLock(
  { repositories, userId, missingUserCode = 'unauthorized' },
  runWork,
) {
  return repositories.runInTransaction(async (transaction) => {
    const user = await transaction.users.findByIdForUpdate(userId);
    if (!user) throw new ApiError(missingUserCode);
    return runWork(transaction, user);
  });
}
