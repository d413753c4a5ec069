// An in-memory expo-notifications.

// The library cannot be imported without its native modules, so these repeat its enum values.
const ENUMS = {
  AndroidAudioContentType: { SONIFICATION: 4 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 },
  AndroidNotificationPriority: { MAX: 'max' },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  IosAuthorizationStatus: { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
};

const pendingRequests = new Map();
const presentedRequests = new Map();
const deliveryListeners = new Set();
const responseListeners = new Set();
let channel = null;
let lastResponse = null;

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const implementations = {
  setNotificationHandler: undefined,
  getPermissionsAsync: undefined,
  requestPermissionsAsync: undefined,
  setNotificationChannelAsync: async (id, options) => (channel = { id, ...options }),
  getNotificationChannelAsync: async (id) => (channel?.id === id ? channel : null),
  scheduleNotificationAsync: async (request) => {
    pendingRequests.set(request.identifier, JSON.parse(JSON.stringify(request)));
  },
  cancelScheduledNotificationAsync: async (identifier) => pendingRequests.delete(identifier),
  dismissNotificationAsync: async (identifier) => presentedRequests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
  getPresentedNotificationsAsync: async () =>
    [...presentedRequests.values()].map((request) => ({ request })),
  addNotificationReceivedListener: (listener) => addListener(deliveryListeners, listener),
  addNotificationResponseReceivedListener: (listener) => addListener(responseListeners, listener),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
};

export const notificationsMock = {
  ...ENUMS,
  ...Object.fromEntries(Object.keys(implementations).map((name) => [name, jest.fn()])),
};

export function resetNotificationsMock() {
  pendingRequests.clear();
  presentedRequests.clear();
  deliveryListeners.clear();
  responseListeners.clear();
  channel = null;
  lastResponse = null;
  for (const [name, implementation] of Object.entries(implementations)) {
    notificationsMock[name].mockReset().mockImplementation(implementation);
  }
}

/** Lets successCount calls of the named function succeed, and rejects the next one. */
export function rejectAfterCalls(name, successCount) {
  for (let callIndex = 0; callIndex < successCount; callIndex += 1) {
    notificationsMock[name].mockImplementationOnce(implementations[name]);
  }
  notificationsMock[name].mockRejectedValueOnce(new Error('Refused by the OS'));
}

/** Returns the pending requests sorted by identifier. */
export function getPendingRequests() {
  return [...pendingRequests.keys()].sort().map((identifier) => pendingRequests.get(identifier));
}

export function deliverNotification(request = getPendingRequests()[0]) {
  pendingRequests.delete(request.identifier);
  presentedRequests.set(request.identifier, request);
  deliveryListeners.forEach((listener) => listener({ request }));
  return request;
}

export function tapNotification(request) {
  const response = { notification: { request } };
  presentedRequests.delete(request.identifier);
  lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}
