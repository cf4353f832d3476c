import assert from 'node:assert/strict';

// The rules of sparks are restated here, so that a mistake in core/ cannot agree with itself.
const AMOUNTS = { step: 10, journal: 5, article: 5, routine: 3 };
const BONUS_AMOUNT = 20;
const BONUS_DAY_COUNT = 7;
const DAY_MS = 86_400_000;

const getSource = ({ dedupeKey }) => dedupeKey.split(':')[0];
const removeDate = ({ dedupeKey }) => dedupeKey.replace(/:\d{4}-\d\d-\d\d$/, '');
const getDayNumber = (localDate) => Date.parse(localDate) / DAY_MS;
const removeBonuses = (events) => events.filter((event) => getSource(event) !== 'streak');

/** An award from a wrong clock may count for the date of its upload instead of its own. */
function isEventOfAward(event, award) {
  if (event.dedupeKey === award.dedupeKey) return true;
  if (award.isClockTrusted || removeDate(event) !== removeDate(award)) return false;
  return getDayNumber(event.localDate) >= Math.floor(award.timestamp / DAY_MS) - 1;
}

/** The awards of one phone. A required one must reach the server; any other may. */
export function createAwardModel(clock) {
  const awards = [];

  function releaseAwards(isReleased) {
    for (const award of awards.filter(isReleased)) award.isRequired = false;
  }

  return {
    awards,
    /** `award` is `{ dedupeKey, isRequired, isAnnounced, recordId }`. */
    trackAward: (award) =>
      awards.push({ ...award, timestamp: Date.now(), isClockTrusted: clock.getOffsetMs() === 0 }),
    /** An award that the user has not been shown is recovered from its record, while that exists. */
    trackDeletion: (recordId) =>
      releaseAwards((award) => award.recordId === recordId && !award.isAnnounced),
    /** Erasing a phone also erases the awards that it has not uploaded. */
    trackErasure: () => releaseAwards(() => true),
  };
}

export function assertEventsMatchAwards(serverEvents, awards) {
  const events = removeBonuses(serverEvents);
  for (const award of awards.filter(({ isRequired }) => isRequired)) {
    const isStored = events.some((event) => isEventOfAward(event, award));
    assert.ok(isStored, `the earned award ${award.dedupeKey} is not on the server`);
  }
  for (const event of events) {
    const isEarned = awards.some((award) => isEventOfAward(event, award));
    assert.ok(isEarned, `the server's event ${event.dedupeKey} was never earned`);
  }
}

/** Returns `{ sparkCount, streakDays }` on `localDate`. */
export function calculateExpectedProgress(serverEvents, localDate) {
  const events = removeBonuses(serverEvents);
  const activeDays = new Set(
    events
      .filter((event) => getSource(event) !== 'article')
      .map((event) => getDayNumber(event.localDate)),
  );
  const countDays = (day, direction) =>
    activeDays.has(day) ? 1 + countDays(day + direction, direction) : 0;

  const bonusDays = [...activeDays].filter((day) => countDays(day, -1) % BONUS_DAY_COUNT === 0);
  const amountsByKey = new Map(events.map((event) => [event.dedupeKey, AMOUNTS[getSource(event)]]));
  const awardTotal = [...amountsByKey.values()].reduce((total, amount) => total + amount, 0);
  const today = getDayNumber(localDate);
  const streakDay = [today - 1, today, today + 1].find((day) => activeDays.has(day));
  return {
    sparkCount: awardTotal + bonusDays.length * BONUS_AMOUNT,
    streakDays: streakDay ? countDays(streakDay, -1) + countDays(streakDay + 1, 1) : 0,
  };
}
