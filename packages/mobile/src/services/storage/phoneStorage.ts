// Typed rows over the phone's key-value storage. Reads come from memory, and
// writes reach the disk one at a time, in order, and only when the text changed.

import { createSerialRunner } from '../../helpers/serialRunner';
import type { KeyValueStorage } from '../../platform/types';
import { decodeRow, encodeRow, MIGRATIONS } from './migrations';
import { ROW_SCHEMAS, type RowName, type RowValue } from './schema';

/** Android can write a row of over 2 MB but cannot read it back. */
export const MAX_ROW_CHARACTERS = 1_000_000;

const EVICTION_BATCH_SIZE = 8;

export interface Row<Value> {
  key: string;
  /** Parses the row on each call. A missing or damaged row gives its default. */
  readValue(): Value;
  /** Resolves false when the value could be kept in memory only. */
  writeValue(value: Value): Promise<boolean>;
  removeValue(): Promise<boolean>;
  hasValue(value: Value): boolean;
  /** Tells whether the disk holds the row's current value. */
  isSaved(): boolean;
  /** Returns the unparsed row, or an empty string when it is missing. */
  getText(): string;
}

/** Lists the keys that may be removed to make room for a row, least useful first. */
export type EvictionPolicy = (incomingRowName: RowName) => string[];

export interface PhoneStorage {
  /** `id` selects the tile or the account, for the rows that have one. */
  getRow<Name extends RowName>(name: Name, id?: string): Row<RowValue<Name>>;
  listRowIds(name: RowName): string[];
  setEvictionPolicy(policy: EvictionPolicy): void;
}

/** Splits a failed read in halves, so that an unreadable row costs only itself. */
async function readRows(
  disk: KeyValueStorage,
  keys: string[]
): Promise<[string, string][]> {
  try {
    const textsByKey = await disk.getMany(keys);
    return keys.map(key => [key, textsByKey[key] ?? '']);
  } catch {
    if (keys.length <= 1) return [];
    const middleIndex = Math.floor(keys.length / 2);
    return [
      ...(await readRows(disk, keys.slice(0, middleIndex))),
      ...(await readRows(disk, keys.slice(middleIndex))),
    ];
  }
}

export async function openPhoneStorage(
  disk: KeyValueStorage,
  migrations = MIGRATIONS
): Promise<PhoneStorage> {
  const savedTexts = new Map(await readRows(disk, await disk.getAllKeys()));
  const currentTexts = new Map(savedTexts);
  let listEvictableKeys: EvictionPolicy = () => [];
  const runSerially = createSerialRunner();

  function enqueueOperation(operation: () => Promise<void>): Promise<boolean> {
    return runSerially(operation).then(
      () => true,
      () => false
    );
  }

  async function removeFromDisk(keys: string[]): Promise<void> {
    await disk.removeMany(keys);
    for (const key of keys) savedTexts.delete(key);
  }

  async function saveToDisk(
    name: RowName,
    key: string,
    text: string
  ): Promise<void> {
    if (text.length > MAX_ROW_CHARACTERS) {
      await removeFromDisk([key]);
      throw new Error(`Row ${key} exceeds ${MAX_ROW_CHARACTERS} characters.`);
    }
    let evictableKeys: string[] | undefined;
    while (savedTexts.get(key) !== text) {
      try {
        await disk.setItem(key, text);
        savedTexts.set(key, text);
      } catch (error) {
        evictableKeys ??= listEvictableKeys(name).filter(other =>
          savedTexts.has(other)
        );
        if (evictableKeys.length === 0) throw error;
        await removeFromDisk(evictableKeys.splice(0, EVICTION_BATCH_SIZE));
      }
    }
  }

  function getRow<Name extends RowName>(
    name: Name,
    id?: string
  ): Row<RowValue<Name>> {
    const key = id === undefined ? name : `${name}:${id}`;
    const getText = () => currentTexts.get(key) ?? '';
    return {
      key,
      getText,
      readValue: () =>
        ROW_SCHEMAS[name].parse(
          decodeRow(name, getText(), migrations)
        ) as RowValue<Name>,
      writeValue(value) {
        const text = encodeRow(value, migrations);
        currentTexts.set(key, text);
        return enqueueOperation(() => saveToDisk(name, key, text));
      },
      removeValue() {
        currentTexts.delete(key);
        return enqueueOperation(async () => {
          if (savedTexts.has(key)) await removeFromDisk([key]);
        });
      },
      hasValue: value => encodeRow(value, migrations) === getText(),
      isSaved: () => savedTexts.get(key) === currentTexts.get(key),
    };
  }

  return {
    getRow,
    listRowIds(name) {
      const prefix = `${name}:`;
      return [...currentTexts.keys()]
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length));
    },
    setEvictionPolicy(policy) {
      listEvictableKeys = policy;
    },
  };
}
