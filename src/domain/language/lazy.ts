/** Builds a value on first use and keeps it, so that importing a lexicon costs a launch nothing. */
export function lazy<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

/** The same, for a value that depends on an object such as the catalogue. */
export function lazyFor<Source extends object, Value>(
  build: (source: Source) => Value,
): (source: Source) => Value {
  const values = new WeakMap<Source, Value>();
  return (source) => {
    const value = values.get(source) ?? build(source);
    values.set(source, value);
    return value;
  };
}
