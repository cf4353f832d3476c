import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findCountry } from './countries.js';

test('findCountry returns the fallback for an unlisted code', () => {
  assert.deepEqual(findCountry([{ code: 'DE' }, { code: 'ZZ' }], 'AQ'), { code: 'ZZ' });
});
