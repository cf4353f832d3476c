/** Returns a getter that calls `createValue` on first use, which keeps the work out of app launch. */
export function memoizeResult(createValue) {
  let value;
  return () => (value ??= createValue());
}
