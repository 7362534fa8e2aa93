import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { z } from 'zod';
import type { TextStorage } from '@/device/plain-storage';

/** How a value is turned into text, and checked on the way back. */
type Format<Value> = z.ZodType<Value, string>;

interface Entry<Value> {
  /** Null when nothing is saved, or when what is saved does not fit the format. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export const text = z.string().min(1);

export const json = <Schema extends z.ZodType>(schema: Schema) =>
  z.codec(z.string(), schema, {
    encode: (value) => JSON.stringify(value),
    decode(input, context) {
      try {
        return JSON.parse(input);
      } catch {
        context.issues.push({ code: 'invalid_format', format: 'json', input });
        return z.NEVER;
      }
    },
  });

/** A value that must not be taken for absent: `read` rejects when the storage itself fails. */
export function essentialEntry<Value>(
  storage: TextStorage,
  key: string,
  format: Format<Value>,
): Entry<Value> {
  return {
    read: async () => format.safeParse(await storage.getItem(key)).data ?? null,
    write: async (value) => storage.setItem(key, format.encode(value)),
    remove: () => storage.removeItem(key),
  };
}

/** A value that the app can do without: when the storage fails, `read` answers null. */
export function entry<Value>(storage: TextStorage, key: string, format: Format<Value>): Entry<Value> {
  const essential = essentialEntry(storage, key, format);
  return { ...essential, read: () => essential.read().catch(() => null) };
}

/** An entry for a query cache, which changes too often to be written at every change. */
export function cacheEntry<Value>(storage: TextStorage, key: string, format: Format<Value>) {
  const { read, remove } = entry(storage, key, format);

  /** Writes at most once a second. `close` also drops a write that is still waiting for its turn. */
  function openWriter() {
    let open = true;
    const { persistClient } = createAsyncStoragePersister({
      key,
      storage: { ...storage, setItem: (name, value) => (open ? storage.setItem(name, value) : undefined) },
    });
    return { write: persistClient, close: () => void (open = false) };
  }

  return { read, remove, openWriter };
}
