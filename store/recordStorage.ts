import {Failure} from '../media/failure';
import type {KeyValueStorage} from '../services/Device';
import {messages} from './messages';

/** The state of each slice that is kept. */
export interface Records<Item> {
  records: Item[];
}

export interface RecordFormat<Item> {
  version: number;
  /**
   * Checks a stored record and migrates it from its version. It gives nothing,
   * or throws, for one that is damaged.
   */
  revive(stored: Record<string, unknown>, version: number): Item | undefined;
}

const reviveLine = <Item>(line: string, format: RecordFormat<Item>) => {
  try {
    const [version, stored] = JSON.parse(line);
    return version <= format.version
      ? format.revive(stored, version)
      : undefined;
  } catch {
    return undefined;
  }
};

/**
 * Storage for one slice, as one `[version, record]` a line, so that damage
 * costs only the record that it hits. Lines that can't be read are written
 * back untouched, as they may come from a later version of the app.
 */
export const recordStorage = <Item>(
  storage: KeyValueStorage,
  format: RecordFormat<Item>,
) => {
  let unreadLines: string[] | undefined;
  let untouchedRecords: Item[] | undefined;
  return {
    getItem: async (key: string): Promise<Records<Item>> => {
      const text = (await storage.getItem(key)) ?? '';
      const records: Item[] = [];
      unreadLines = [];
      for (const line of text.split('\n').filter(Boolean)) {
        const record = reviveLine(line, format);
        if (record === undefined) {
          unreadLines.push(line);
        } else {
          records.push(record);
        }
      }
      untouchedRecords = records;
      return {records};
    },
    setItem: async (key: string, {records}: Records<Item>) => {
      if (!unreadLines) {
        throw new Failure(messages.notLoaded());
      }
      if (records === untouchedRecords) {
        return;
      }
      untouchedRecords = undefined;
      const lines = records.map(record =>
        JSON.stringify([format.version, record]),
      );
      await storage.setItem(key, lines.concat(unreadLines).join('\n'));
    },
    removeItem: (key: string) => storage.removeItem(key),
  };
};
