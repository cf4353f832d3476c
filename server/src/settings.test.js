import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildConfig, readVariables, serverVariables } from './settings.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.example/stillspark',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Stillspark <hello@example.com>',
  PUBLIC_URL: 'https://api.example.com',
  TRUSTED_PROXY_ADDRESSES: '192.0.2.1',
};

const readWith = (overrides) => readVariables(serverVariables, { ...ENVIRONMENT, ...overrides });

describe('readVariables', () => {
  const problemCases = [
    [{ DATABASE_URL: ' ' }, 'DATABASE_URL is not set'],
    [{ DATABASE_URL: 'mysql://user:secret@database' }, 'DATABASE_URL must be a postgres:// URL'],
    [{ SMTP_URL: 'mail.example' }, 'SMTP_URL must be an smtp:// or smtps:// URL'],
    [{ MAIL_FROM: 'Stillspark' }, 'MAIL_FROM must be an e-mail address, with or without a name'],
    [{ PUBLIC_URL: 'http://example.com' }, 'PUBLIC_URL must be an https:// URL without a path'],
    [{ PORT: '70000' }, 'PORT must be an integer from 0 to 65535'],
    [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_KEY_FILE is not set'],
  ];
  for (const [overrides, expectedLine] of problemCases) {
    test(`reports that ${expectedLine}`, () => {
      assert.throws(() => readWith(overrides), {
        message: `Invalid environment:\n  ${expectedLine}`,
      });
    });
  }

  test('removes a trailing slash from PUBLIC_URL', () => {
    assert.equal(
      readWith({ PUBLIC_URL: 'https://example.com/' }).PUBLIC_URL,
      'https://example.com',
    );
  });

  test('removes a Windows line end from a value', () => {
    assert.equal(readWith({ HOST: '127.0.0.1\r' }).HOST, '127.0.0.1');
  });
});

test('buildConfig takes the contact address from MAIL_FROM', () => {
  assert.equal(buildConfig(ENVIRONMENT).contactEmail, 'hello@example.com');
});
