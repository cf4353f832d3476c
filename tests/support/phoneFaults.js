export const failRequest = () => Promise.reject(new TypeError('Network request failed'));

/** Runs `handleRequest(sendRequest)` in place of each `route`, such as 'GET /account'. */
export function interceptRequests(phone, route, handleRequest) {
  phone.interceptCalls(({ name, callArguments: [url, options] }, runOriginal) => {
    const isMatch =
      name === 'network.fetch' && `${options.method} ${new URL(url).pathname}` === route;
    return isMatch ? handleRequest(runOriginal) : runOriginal();
  });
}

export function interceptAllRequests(phone, handleRequest) {
  phone.interceptCalls(({ name }, runOriginal) =>
    name === 'network.fetch' ? handleRequest(runOriginal) : runOriginal(),
  );
}

/** Lets the server handle `route`, and withholds its responses until `releaseResponses()`. */
export function delayResponses(phone, route) {
  const delay = { responseCount: 0 };
  const release = new Promise((resolve) => (delay.releaseResponses = resolve));
  interceptRequests(phone, route, async (sendRequest) => {
    const response = await sendRequest();
    delay.responseCount += 1;
    await release;
    return response;
  });
  return delay;
}

/** Fails every write of an encrypted record, or only those to `collectionName`. */
export function failRecordWrites(phone, collectionName) {
  phone.interceptCalls(({ name, callArguments: [path] }, runOriginal) => {
    const isMatch =
      name === 'files.writeText' && (!collectionName || path.includes(`/${collectionName}/`));
    return isMatch ? Promise.reject(new Error('ENOSPC')) : runOriginal();
  });
}
