/** Matches calls of `callName`, such as 'files.readText', whose key or path includes `keyPart`. */
export const matchCalls =
  (callName, keyPart = '') =>
  ({ name, callArguments: [key] }) =>
    name === callName && key.includes(keyPart);

/** Makes the calls that satisfy `isMatch` fail: all of them, or the first `failureCount`. */
export function failCalls(phone, isMatch, failureCount = Infinity) {
  let remainingCount = failureCount;
  phone.interceptCalls((call, runOriginal) => {
    if (remainingCount === 0 || !isMatch(call)) return runOriginal();
    remainingCount -= 1;
    throw new Error(`injected failure of ${call.name}`);
  });
}

/** Resolves when the first call that satisfies `isMatch` arrives, to a function that resumes it. */
export const suspendCall = (phone, isMatch) =>
  new Promise((resolve) => {
    phone.interceptCalls((call, runOriginal) => {
      if (!isMatch(call)) return runOriginal();
      phone.interceptCalls(null);
      return new Promise((resumeCall) => resolve(resumeCall)).then(runOriginal);
    });
  });

/** Cuts the last character from each value in the Map `values` whose key ends with `keySuffix`. */
export function truncateValues(values, keySuffix) {
  for (const [key, text] of values) {
    if (key.endsWith(keySuffix)) values.set(key, text.slice(0, -1));
  }
}
