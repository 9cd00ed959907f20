/** A pure function that keeps its answers, and starts afresh at `most`. For look-ups too many to pay for an LRU's order. */
export function memoize<Key extends number | string, Value extends object | string>(
  most: number,
  workOut: (key: Key) => Value,
): (key: Key) => Value {
  const answers = new Map<Key, Value>();
  return (key) => {
    let value = answers.get(key);
    if (value === undefined) {
      if (answers.size === most) answers.clear();
      answers.set(key, (value = workOut(key)));
    }
    return value;
  };
}
