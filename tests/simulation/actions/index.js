import * as account from './accountActions.js';
import * as coach from './coachActions.js';
import * as courses from './courseActions.js';
import * as device from './deviceActions.js';
import * as journal from './journalActions.js';
import * as routines from './routineActions.js';
import * as transfers from './transferActions.js';

/** `[action, weight]`. An action starts with Home on screen, and receives its phone's context. */
export const WEIGHTED_ACTIONS = [
  [journal.writeEntry, 14],
  [journal.editEntry, 8],
  [journal.removeEntry, 3],
  [journal.typeDraft, 5],
  [journal.checkInMood, 5],
  [courses.finishStep, 10],
  [courses.readArticle, 3],
  [routines.addRoutine, 3],
  [routines.editRoutine, 2],
  [routines.removeRoutine, 1],
  [routines.tickRoutine, 10],
  [coach.chatWithCoach, 6],
  [coach.interruptDelivery, 3],
  [coach.exceedDailyLimit, 0.1],
  [coach.sendDisclosure, 2],
  [coach.sendSplitDisclosure, 1],
  [coach.removeConversation, 1],
  [transfers.backUpRecords, 1],
  [transfers.exportRecords, 0.3],
  [transfers.restoreRecords, 1.5],
  [account.buySubscription, 3],
  [account.lapseSubscription, 1],
  [account.signOutKeepingData, 0.5],
  [account.signOutErasingData, 0.15],
  [account.revokeSessions, 0.4],
  [device.killApp, 2],
  [device.goOffline, 2],
  [device.goOnline, 3],
  [device.changeTimeZone, 1.5],
  [device.setWrongClock, 1],
  [device.damageStoredValue, 0.5],
];
