// Stand-ins for native modules. Each answers in the shape that its library's source declares.
import { AppState } from 'react-native';

const connectionListeners = new Set();
const appStateListeners = new Set();
const tapListeners = new Set();
const connection = () => ({ isConnected: phone.online, isInternetReachable: phone.online });

export const phone = {
  keychain: new Map(),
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
    });
    phone.keychain.clear();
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
    appStateListeners.forEach((listener) => listener(state));
  },
};

export const netInfo = {
  configure: jest.fn(),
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

export const secureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(async (name) => phone.keychain.get(validKey(name)) ?? null),
  setItemAsync: jest.fn(async (name, value) => void phone.keychain.set(validKey(name), value)),
  deleteItemAsync: jest.fn(async (name) => void phone.keychain.delete(validKey(name))),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => (phone.screenLock ? 1 : 0),
  authenticateAsync: jest.fn(async () =>
    phone.passesLockCheck ? { success: true } : { success: false, error: 'user_cancel' },
  ),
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
  scheduleNotificationAsync: jest.fn(async () => 'notification'),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
