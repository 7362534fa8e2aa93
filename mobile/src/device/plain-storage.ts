import AsyncStorage from '@react-native-async-storage/async-storage';

/** Somewhere that keeps text after the app closes. */
export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Not encrypted, so it holds no secret. In a browser it is local storage. */
export const plainStorage: TextStorage = AsyncStorage;
