/** Returns a function that calls `createValue` once for each distinct key, on first use. */
export function memoizeResult(createValue) {
  const valueByKey = new Map();
  return (key) => {
    if (!valueByKey.has(key)) valueByKey.set(key, createValue(key));
    return valueByKey.get(key);
  };
}
