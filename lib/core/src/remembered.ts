/** Works a value out once for each key. An object's is forgotten with it; other keys need a `Map`. */
export function remembered<Key, Value>(
  derive: (key: Key) => Value,
  memory: WeakMap<Key & object, Value> | Map<Key, Value> = new WeakMap<Key & object, Value>(),
): (key: Key) => Value {
  const known = memory as Map<Key, Value>;
  return (key) => {
    if (!known.has(key)) known.set(key, derive(key));
    return known.get(key) as Value;
  };
}
