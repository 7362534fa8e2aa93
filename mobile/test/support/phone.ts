// Stand-ins for native modules. Each answers in the shape that its library's source declares.
import { AppState, BackHandler, Platform } from 'react-native';

const connectionListeners = new Set();
const appStateListeners = new Set();
const backListeners = new Set();
const definedTasks = new Map();
const tapListeners = new Set();
const connection = () => ({ isConnected: phone.online, isInternetReachable: phone.online });

export const phone = {
  keychain: new Map(),
  tray: new Map(),
  files: new Map(),
  online: true,
  screenLock: false,
  passesLockCheck: true,
  allowsNotifications: false,

  reset() {
    Object.assign(phone, {
      online: true,
      screenLock: false,
      passesLockCheck: true,
      allowsNotifications: false,
      promptsForNotifications: true,
      lastTap: null,
      lockCheckBy: 'pin',
      locked: false,
      scheduledTask: null,
    });
    for (const held of [phone.keychain, phone.tray, phone.files]) held.clear();
    BackHandler.addEventListener = (_type, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    };
    AppState.currentState = 'active';
    AppState.addEventListener = (_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    };
  },
  setOnline(online) {
    phone.online = online;
    connectionListeners.forEach((listener) => listener(connection()));
  },
  /** Taps what the app gave to scheduleNotificationAsync. */
  tapNotification(request) {
    const response = { notification: { request: JSON.parse(JSON.stringify(request)) } };
    phone.lastTap = response;
    tapListeners.forEach((listener) => listener(response));
  },
  setAppState(state) {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  },
  /** Android's back button. The newest listener is asked first. */
  pressBack: () => [...backListeners].reverse().some((listener) => listener()),
  /** Runs the registered task as the system would, with the phone locked. */
  async runBackgroundTask() {
    phone.locked = true;
    return definedTasks
      .get(phone.scheduledTask)()
      .finally(() => (phone.locked = false));
  },
};

export const netInfo = {
  configure: jest.fn(),
  refresh: async () => phone.setOnline(phone.online),
  addEventListener(listener) {
    connectionListeners.add(listener);
    listener(connection());
    return () => connectionListeners.delete(listener);
  },
};

function validKey(name) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore.');
  return name;
}

const readableWhileLocked = new Map();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(async (name) => {
    if (Platform.OS === 'ios' && phone.locked && phone.keychain.has(name) && !readableWhileLocked.get(name))
      throw new Error('User interaction is not allowed.');
    return phone.keychain.get(validKey(name)) ?? null;
  }),
  setItemAsync: jest.fn(async (name, value, { keychainAccessible }) => {
    phone.keychain.set(validKey(name), value);
    readableWhileLocked.set(name, keychainAccessible === secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  }),
  deleteItemAsync: jest.fn(async (name) => void phone.keychain.delete(validKey(name))),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () =>
    phone.screenLock ? { pin: 1, camera: 2, fingerprint: 3 }[phone.lockCheckBy] : 0,
  authenticateAsync: jest.fn(async ({ biometricsSecurityLevel = 'weak', disableDeviceFallback = false }) => {
    const strongOnly = Platform.OS === 'android' && biometricsSecurityLevel === 'strong';
    if (strongOnly && !disableDeviceFallback && [28, 29].includes(Platform.Version))
      throw new Error('Authenticator combination is unsupported.');
    const offered = { pin: !disableDeviceFallback, camera: !strongOnly, fingerprint: true }[
      phone.lockCheckBy
    ];
    return offered && phone.passesLockCheck ? { success: true } : { success: false, error: 'user_cancel' };
  }),
};

export const taskManager = { defineTask: (name, run) => void definedTasks.set(name, run) };

export const backgroundTasks = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name) {
    if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    phone.scheduledTask = name;
  },
  unregisterTaskAsync: async () => void (phone.scheduledTask = null),
};

const permission = async () => ({
  granted: phone.allowsNotifications,
  canAskAgain: phone.promptsForNotifications,
});

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(permission),
  requestPermissionsAsync: jest.fn(permission),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: (handler) => void (phone.notificationHandler = handler),
  scheduleNotificationAsync: jest.fn(async (request) => {
    phone.tray.set(request.identifier, request);
    return request.identifier;
  }),
  dismissAllNotificationsAsync: jest.fn(async () => phone.tray.clear()),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
