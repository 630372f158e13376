const CANCEL_DELAY_MS = 20;

/** An in-memory `Notifier`. Like Notifee's, its `cancelAll` resolves before it takes effect. */
export function createMemoryNotifier() {
  const pending = new Map();
  const displayedIds = new Set();
  const permission = { isGranted: true, allowsExactTiming: true };

  return {
    pending,
    displayedIds,
    permission,
    getPermission: async () => ({ ...permission }),
    requestPermission: async () => ({ ...permission }),
    scheduleNotification: async request => {
      if (request.fireAt <= Date.now()) {
        throw new Error(`fireAt ${request.fireAt} is not in the future`);
      }
      pending.set(request.id, request);
    },
    listPendingIds: async () => [...pending.keys()],
    listDisplayedIds: async () => [...displayedIds],
    cancelPending: async id => pending.delete(id),
    cancelAll: async () => {
      setTimeout(() => {
        pending.clear();
        displayedIds.clear();
      }, CANCEL_DELAY_MS);
    },
  };
}
