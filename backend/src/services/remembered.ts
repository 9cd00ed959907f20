import { LRUCache } from 'lru-cache';

/** A pure function that keeps its latest answers. */
export function remembered<Key extends number | string, Value extends object | string>(
  most: number,
  workOut: (key: Key) => Value,
): (key: Key) => Value {
  const answers = new LRUCache<Key, Value>({ max: most });
  return (key) => {
    let value = answers.get(key);
    if (value === undefined) answers.set(key, (value = workOut(key)));
    return value;
  };
}
