import assert from 'node:assert/strict';
import { createDecipheriv, randomBytes } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { createRecordCipher } from './recordCipher.js';

const KEYS = { encryptionKey: '11'.repeat(32), authenticationKey: '22'.repeat(32) };
const CONTEXT = 'drafts/all/entry-new';
const cipher = createRecordCipher(KEYS, randomBytes);

test('decrypts a stored record of format version 1', () => {
  const ciphertext =
    '1.45150ec6c3bcfc72bfabe43921c57503.f0buCxNnQWnK9HCBfPtscw==.c85ef67d2bd0809d857a431dd76a4244fe887bb281fd40c52c36ed5570a6bbd0';

  assert.equal(cipher.decryptText(ciphertext, CONTEXT), 'Stillspark');
});

test('returns any Unicode text unchanged after a round trip', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    assert.equal(cipher.decryptText(cipher.encryptText(text, CONTEXT), CONTEXT), text);
  });
  fc.assert(property, { seed: 1 });
});

test('produces standard AES-256-CBC', () => {
  const [, iv, data] = cipher.encryptText('Stillspark', CONTEXT).split('.');
  const decipher = createDecipheriv(
    'aes-256-cbc',
    Buffer.from(KEYS.encryptionKey, 'hex'),
    Buffer.from(iv, 'hex'),
  );

  assert.equal(decipher.update(data, 'base64', 'utf8') + decipher.final('utf8'), 'Stillspark');
});

test('encrypts the same text differently each time', () => {
  assert.notEqual(cipher.encryptText('same', CONTEXT), cipher.encryptText('same', CONTEXT));
});

test('returns null for a ciphertext from another context', () => {
  assert.equal(cipher.decryptText(cipher.encryptText('text', 'other'), CONTEXT), null);
});

test('returns null whichever character is altered', () => {
  const characters = [...cipher.encryptText('text', CONTEXT)];

  const results = characters.map((character, index) =>
    cipher.decryptText(characters.with(index, character === 'a' ? 'b' : 'a').join(''), CONTEXT),
  );

  assert.deepEqual([...new Set(results)], [null]);
});
