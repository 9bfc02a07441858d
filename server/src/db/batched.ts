/**
 * Makes one look-up at a time, for all the keys that were asked for since the one before began.
 * A crowd then costs a few round trips, however large it is.
 */
export function batched<Key, Value>(
  lookUp: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let previous: Promise<unknown> = Promise.resolve();
  let gathering: { keys: Key[]; found: Promise<Map<Key, Value>> } | undefined;
  return async key => {
    if (!gathering) {
      const keys: Key[] = [];
      const found = previous.then(() => {
        gathering = undefined;
        return lookUp(keys);
      });
      previous = found.catch(() => undefined);
      gathering = { keys, found };
    }
    gathering.keys.push(key);
    return (await gathering.found).get(key);
  };
}
