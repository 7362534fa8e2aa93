import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { news } from './news';
import { phone } from './phone';
import { noAnswer, server } from './server';

// React records a stack for every element it makes, which is slow at Jest's depth of 100. This is Node's own.
Error.stackTraceLimit = 10;

process.env.EXPO_PUBLIC_API_URL = 'https://wallet.test';
axios.defaults.adapter = (config) => (phone.online ? server.adapter(config) : noAnswer());

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Feather', () => 'Feather');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-local-authentication', () => require('./phone').localAuthentication);
jest.mock('expo-notifications', () => require('./phone').notifications);
jest.mock('expo-background-task', () => require('./phone').backgroundTasks);
jest.mock('expo-task-manager', () => require('./phone').taskManager);
jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('expo-print', () => require('./files').print);
jest.mock('expo-sharing', () => require('./files').sharing);

beforeEach(async () => {
  // A new clock, without the last test's time or timers.
  jest.useFakeTimers();
  require('./process').killApp();
  jest.clearAllMocks();
  server.reset();
  news.reset();
  phone.reset();
  await AsyncStorage.clear();
  // So that a login leads to Home. A test of a new install clears the storage again.
  await require('@/services/notification-question').notificationQuestion.answer(false);
  await require('@/services/activity').activity.load();
});

afterEach(() => expect(server.takeBreaches()).toEqual([]));
