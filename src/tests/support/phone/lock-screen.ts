/**
 * Stand-ins for the native halves of the three lock-screen libraries. The libraries' own
 * JavaScript and validators still run, except for expo-notifications, whose functions are replaced.
 */

const fresh = () => ({
  permission: { status: 'granted', granted: true, canAskAgain: true },
  /** What the user picks when the system asks. */
  answer: 'granted',
  exactAlarms: true,
  /** iOS Live Activities. */
  activities: [],
  /** Android notifications from notify-kit, by id. */
  ongoing: new Map(),
  /** expo-notifications requests, by identifier. */
  scheduled: new Map(),
  presented: new Map(),
  channels: new Map(),
});

/** What the phone holds. Like a real lock screen, it outlives a restart of the app. */
export const lockScreen = fresh();
export const resetLockScreen = () => Object.assign(lockScreen, fresh());

/** Everything of ours that is showing or still to come. */
export const leftOnLockScreen = () => [
  ...lockScreen.activities,
  ...lockScreen.ongoing.values(),
  ...lockScreen.scheduled.values(),
  ...lockScreen.presented.values(),
];

/** The ticking countdowns, in one shape for both phones. */
export const shownCountdowns = () => [
  ...lockScreen.activities.map(({ props }) => ({ endsAt: props.endsAt, next: props.next })),
  ...[...lockScreen.ongoing.values()].map(({ android, body }) => ({
    endsAt: android.timestamp,
    next: body,
  })),
];

/** Delivers the scheduled notifications that are due. */
export function deliverDue() {
  for (const [identifier, request] of lockScreen.scheduled) {
    if (request.trigger.date > Date.now()) continue;
    lockScreen.scheduled.delete(identifier);
    lockScreen.presented.set(identifier, request);
  }
}

export const startActivity = jest.fn((layout, props, staleAt) => {
  const activity = {
    layout,
    props: JSON.parse(props),
    staleAt,
    update: jest.fn(async (newProps, newStaleAt) => {
      Object.assign(activity, { props: JSON.parse(newProps), staleAt: newStaleAt });
    }),
    // Under any other policy iOS keeps an ended activity on show for hours.
    end: jest.fn(async (policy) => {
      if (policy !== 'immediate') return;
      lockScreen.activities = lockScreen.activities.filter((other) => other !== activity);
    }),
  };
  lockScreen.activities.push(activity);
  return activity;
});

export const widgetsModule = {
  LiveActivityFactory: function (_name, layout) {
    return {
      start: (props, _url, staleAt) => startActivity(layout, props, staleAt),
      getInstances: () => lockScreen.activities,
    };
  },
};

export const notifyKitModule = {
  addListener: () => {},
  removeListeners: () => {},
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createChannel: async (channel) => void lockScreen.channels.set(channel.id, channel),
  displayNotification: jest.fn(async (shown) => void lockScreen.ongoing.set(shown.id, shown)),
  cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => lockScreen.ongoing.delete(id)),
  getNotificationSettings: async () => ({ android: { alarm: Number(lockScreen.exactAlarms) } }),
  openAlarmPermissionSettings: jest.fn(async () => {}),
};

export const notifications = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getPermissionsAsync: jest.fn(async () => lockScreen.permission),
  requestPermissionsAsync: jest.fn(async () => {
    const granted = lockScreen.answer === 'granted';
    lockScreen.permission = { status: lockScreen.answer, granted, canAskAgain: granted };
    return lockScreen.permission;
  }),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (id, channel) => void lockScreen.channels.set(id, channel),
  scheduleNotificationAsync: jest.fn(async (request) => {
    const list = request.trigger?.date ? lockScreen.scheduled : lockScreen.presented;
    list.set(request.identifier, request);
    return request.identifier;
  }),
  cancelScheduledNotificationAsync: jest.fn(async (id) => void lockScreen.scheduled.delete(id)),
  dismissNotificationAsync: async (id) => void lockScreen.presented.delete(id),
};
