import { getPinDelayMs, getPinResetDelayMs } from '@stillspark/core';
import { Hex, HmacSHA256 } from 'crypto-es';

import { AppError } from './appError.js';
import { encodeHex } from './ids.js';
import { createTaskQueue } from './taskQueue.js';

const SALT_BYTE_COUNT = 16;
const VERIFIED_STATE = {
  failedAttemptCount: 0,
  lastFailureTimestamp: 0,
  resetRequestTimestamp: null,
};

// No hash is slow enough to protect six digits. The secure store and the attempt delay do that.
const hashPin = (pin, salt) => HmacSHA256(pin, Hex.parse(salt)).toString(Hex);

/** One user's app lock, kept in the secure value `appLock`. */
export function createAppLockService({ account, secureStorage, device }) {
  const enqueueTask = createTaskQueue();
  // Undefined until read. With this copy, no read can fail after a change has been stored.
  let storedLock;

  async function writeLock(lock) {
    await secureStorage.writeValue('appLock', lock);
    storedLock = lock;
  }

  async function deleteLock() {
    await secureStorage.removeValue('appLock');
    storedLock = null;
  }

  const runWithLock = (operation) =>
    enqueueTask(async () => {
      if (storedLock === undefined) storedLock = await secureStorage.readValue('appLock');
      return operation(storedLock);
    });
  const updateLock = (changes) => runWithLock((lock) => lock && writeLock({ ...lock, ...changes }));

  /** Resolves to the lock without its verifier, or to null when no PIN is set. */
  const readLock = () =>
    runWithLock((lock) => {
      if (lock === null) return null;
      const { salt, pinHash, ...publicFields } = lock;
      return publicFields;
    });

  const setPin = (pin) =>
    runWithLock((lock) => {
      const salt = encodeHex(device.getRandomBytes(SALT_BYTE_COUNT));
      const verifier = { salt, pinHash: hashPin(pin, salt) };
      return writeLock({ isBiometricsEnabled: false, ...lock, ...verifier, ...VERIFIED_STATE });
    });

  const verifyPin = (pin) =>
    runWithLock(async (lock) => {
      const timestamp = device.clock.getNow().getTime();
      if (getPinDelayMs(lock, timestamp) > 0) throw new AppError('pin_delayed');
      // The attempt is counted before the comparison, so that killing the app saves no attempt.
      const failedAttemptCount = lock.failedAttemptCount + 1;
      await writeLock({ ...lock, failedAttemptCount, lastFailureTimestamp: timestamp });
      if (hashPin(pin, lock.salt) !== lock.pinHash) throw new AppError('pin_incorrect');
      await writeLock({ ...lock, ...VERIFIED_STATE });
    });

  /** Resolves to true on a match, which has the effects of the correct PIN. */
  async function verifyBiometrics(promptTexts) {
    const isMatch = await device.biometrics.authenticateUser(promptTexts);
    if (isMatch) await updateLock(VERIFIED_STATE);
    return isMatch;
  }

  // Both ends of the reset's delay use the server's clock, because the phone's can be set freely.
  const requestReset = async () =>
    updateLock({ resetRequestTimestamp: await account.fetchServerTimestamp() });

  async function completeReset() {
    const serverTimestamp = await account.fetchServerTimestamp();
    await runWithLock((lock) => {
      if (lock.resetRequestTimestamp === null || getPinResetDelayMs(lock, serverTimestamp) > 0) {
        throw new AppError('pin_reset_too_early');
      }
      return deleteLock();
    });
  }

  return {
    readLock,
    setPin,
    verifyPin,
    verifyBiometrics,
    setIsBiometricsEnabled: (isBiometricsEnabled) => updateLock({ isBiometricsEnabled }),
    removeLock: () => enqueueTask(deleteLock),
    requestReset,
    completeReset,
  };
}
