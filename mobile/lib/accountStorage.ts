import AsyncStorage from '@react-native-async-storage/async-storage';

/** A key is `<name>:<account id>`. */
const OWNER_OF_KEY = /:([0-9a-f-]{36})$/;

let signedInAs: string | undefined;
let lastTask: Promise<unknown> = Promise.resolve();

/** One task at a time, so that a wipe follows every earlier write and precedes every later read. */
function inTurn<T>(task: () => Promise<T>): Promise<T> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

export interface AccountStorage {
  /** What was written, or undefined when that is missing or unreadable. Never rejects. */
  read(name: string): Promise<unknown>;
  /** Stores JSON, or removes the key for `undefined`. False when it could not. Never rejects. */
  write(name: string, value: unknown): Promise<boolean>;
  /** A read and a write, with nothing else of this app's in between. */
  update(name: string, change: (stored: unknown) => unknown): Promise<boolean>;
}

/**
 * What one account keeps on this device. All of it is wiped when its session ends, and from then
 * on its writes are dropped.
 */
export function accountStorage(accountId: string): AccountStorage {
  const keyOf = (name: string): string => `${name}:${accountId}`;
  async function get(name: string): Promise<unknown> {
    const text = await AsyncStorage.getItem(keyOf(name));
    return text === null ? undefined : JSON.parse(text);
  }
  const put = async (name: string, valueOf: () => unknown): Promise<boolean> =>
    accountId === signedInAs &&
    inTurn(async () => {
      const value = await valueOf();
      if (value === undefined) await AsyncStorage.removeItem(keyOf(name));
      else await AsyncStorage.setItem(keyOf(name), JSON.stringify(value));
      return true;
    }).catch(() => false);
  return {
    read: (name) => inTurn(() => get(name)).catch(() => undefined),
    write: (name, value) => put(name, () => value),
    update: (name, change) => put(name, () => get(name).then(change, () => change(undefined))),
  };
}

/** Wipes every other account's keys. Run at each launch too, it finishes a wipe that was cut short. */
export function reserveStorageFor(accountId: string | undefined): void {
  signedInAs = accountId;
  const isAnothers = (key: string): boolean =>
    ![undefined, accountId].includes(OWNER_OF_KEY.exec(key)?.[1]);
  void inTurn(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter(isAnothers);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}
