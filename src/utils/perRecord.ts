/** Works `derive` out on first use, once for each record. Course data never changes. */
export function perRecord<Source extends object, Result>(
  derive: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, { result: Result }>();
  return (source) => {
    const kept = results.get(source) ?? { result: derive(source) };
    results.set(source, kept);
    return kept.result;
  };
}
