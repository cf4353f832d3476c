export function createSparkEventRepository({ sparkLedgers, users }) {
  const getLedger = (userId) => sparkLedgers.get(userId) ?? { events: [], activityRuns: [] };

  return {
    async findLedger(userId) {
      if (!users.has(userId)) return null;
      const { events, activityRuns } = getLedger(userId);
      return { events, activityRuns, eventCount: events.length };
    },

    async appendToLedger(userId, { expectedEventCount, events, activityRuns }) {
      const storedEvents = getLedger(userId).events;
      if (!users.has(userId) || storedEvents.length !== expectedEventCount) return false;
      sparkLedgers.set(userId, { userId, events: [...storedEvents, ...events], activityRuns });
      return true;
    },

    listByUserId: async (userId) => getLedger(userId).events,
  };
}

export function createCoachRequestRepository({ coachRequests }) {
  const countMessages = (userId, localDate) =>
    coachRequests.listWhere((row) => row.userId === userId && row.localDate === localDate).length;

  return {
    async insertWithinLimit(request, dailyLimit) {
      const key = `${request.userId}:${request.messageId}`;
      const isBelowLimit = countMessages(request.userId, request.localDate) < dailyLimit;
      if (isBelowLimit && !coachRequests.has(key)) coachRequests.set(key, request);
      return coachRequests.has(key);
    },

    async listDailyUsage(userId) {
      const requests = coachRequests.listWhere((row) => row.userId === userId);
      const dates = [...new Set(requests.map((row) => row.localDate))].sort();
      return dates.map((date) => ({ localDate: date, messageCount: countMessages(userId, date) }));
    },

    deleteBeforeDate: async (date) => coachRequests.deleteWhere((row) => row.localDate < date),
  };
}

export function createContentBundleRepository({ contentBundles }) {
  return {
    // Transactions already run one at a time.
    lockForPublishing: async () => {},
    insert: async (bundle) => contentBundles.set(bundle.version, bundle),
    findLatestVersion: async () => [...contentBundles.keys()].at(-1) ?? null,
    findByVersion: async (version) => contentBundles.findByKey(version),
  };
}
