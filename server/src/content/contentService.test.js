import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';

import { createContentService } from './contentService.js';

const BUNDLE = { version: 1, library: { courses: [], steps: [], articles: [] } };

function setUpService({ latestVersion }) {
  const findByVersion = mock.fn(async () => BUNDLE);
  const contentBundles = { findLatestVersion: async () => latestVersion, findByVersion };
  const service = createContentService({ repositories: { contentBundles } });
  return { findByVersion, requestBundle: () => service.findBundleBody({ clientVersion: 0 }) };
}

describe('findBundleBody', () => {
  test('throws content_unavailable before the first publication', async () => {
    const { requestBundle } = setUpService({ latestVersion: null });

    await assert.rejects(requestBundle, { code: 'content_unavailable' });
  });

  test('loads a version once for concurrent requests', async () => {
    const { requestBundle, findByVersion } = setUpService({ latestVersion: 1 });

    await Promise.all([requestBundle(), requestBundle()]);

    assert.equal(findByVersion.mock.callCount(), 1);
  });

  test('does not cache a failed load', async () => {
    const { requestBundle, findByVersion } = setUpService({ latestVersion: 1 });
    findByVersion.mock.mockImplementationOnce(() => Promise.reject(new Error('connection lost')));
    await assert.rejects(requestBundle);

    assert.equal(JSON.parse((await requestBundle()).json).version, 1);
  });
});
