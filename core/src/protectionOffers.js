import { countDaysBetween } from './dates.js';

export const BACKUP_OFFER_ENTRY_COUNT = 10;

const BACKUP_OFFER_INTERVAL_DAYS = 30;

/** Returns 'backup', 'lock' or null. `lastBackupOfferDate` is the date of the last dismissal. */
export function chooseProtectionOffer({
  entryCount,
  localDate,
  hasSeenLockOffer,
  lastBackupDate,
  lastBackupOfferDate,
}) {
  const isBackupDue = [lastBackupDate, lastBackupOfferDate].every(
    (date) => date === null || countDaysBetween(date, localDate) >= BACKUP_OFFER_INTERVAL_DAYS,
  );
  if (entryCount >= BACKUP_OFFER_ENTRY_COUNT && isBackupDue) return 'backup';
  return entryCount > 0 && !hasSeenLockOffer ? 'lock' : null;
}
