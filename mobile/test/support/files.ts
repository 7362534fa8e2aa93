// Stand-ins for the modules that make, keep and share a PDF. As in Expo Go on Android, expo-print writes outside
// the app's own cache, and expo-sharing refuses such a file.
import { phone } from './phone';

const CACHE = 'file:///cache/app';

class Entry {
  constructor(...parts) {
    this.uri = parts.join('/');
  }
  held() {
    return [...phone.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.held().length > 0;
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('It already exists.');
    phone.files.set(this.uri, '');
  }
  write(content, { encoding = 'utf8' } = {}) {
    phone.files.set(this.uri, Buffer.from(content, encoding).toString());
  }
  delete() {
    if (!this.exists) throw new Error('It does not exist.');
    this.held().forEach((uri) => phone.files.delete(uri));
  }
}

export const fileSystem = { Paths: { cache: CACHE }, File: Entry, Directory: Entry };

export const print = {
  printToFileAsync: jest.fn(async ({ base64 }) => ({
    uri: 'file:///cache/Print/a.pdf',
    numberOfPages: 1,
    base64: base64 ? btoa('%PDF') : undefined,
  })),
};

export const sharing = {
  shareAsync: jest.fn(async (uri) => {
    if (!uri.startsWith(CACHE) || !phone.files.has(uri)) throw new Error('Not allowed to read the file.');
  }),
};
