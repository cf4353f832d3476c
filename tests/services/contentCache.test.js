import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { selectBundle } from '@stillspark/mobile/src/store/content/contentSlice.js';
import { selectUserCourse } from '@stillspark/mobile/src/store/courses/courseSelectors.js';

import { buildNextBundle, interceptBundleRequests } from '../support/courseData.js';
import { failRequest } from '../support/phoneFaults.js';
import { launchNewAccount, launchStore } from './support/storeApp.js';

const FAULTY_DOWNLOADS = [
  ['is truncated', async (bundle) => JSON.stringify(bundle).slice(0, 50000)],
  ['is cut off by the network', failRequest],
  ['is a captive portal page', async () => '<html>Sign in to Wi-Fi</html>'],
  ['lacks a step', async (bundle) => JSON.stringify({ ...bundle, steps: bundle.steps.slice(1) })],
  ['lacks its articles', async (bundle) => JSON.stringify({ ...bundle, articles: null })],
];

describe('the cached bundle', () => {
  for (const [description, readBody] of FAULTY_DOWNLOADS) {
    test(`stays in use when a download ${description}`, async () => {
      const { phone, getUser } = await launchNewAccount();
      const bundle = await buildNextBundle(getUser(), {});
      interceptBundleRequests(phone, () => readBody(bundle));
      await launchStore(phone);

      const { getState } = await launchStore(phone);

      assert.equal(selectBundle(getState()).version, 1);
      assert.equal(selectUserCourse(getState(), 'stress').steps.length, 10);
    });
  }
});
