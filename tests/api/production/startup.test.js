import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { get as getOverTls } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { createApiClient } from '../../support/apiClient.js';
import { runScript, startServerInstance } from '../../support/commands.js';
import { createEmptyDatabase, REQUIRES_POSTGRES } from '../../support/postgres.js';
import { createDeployment } from '../../support/productionServer.js';

async function createCertificate(context) {
  const directory = await mkdtemp(path.join(tmpdir(), 'stillspark-tls-'));
  context.after(() => rm(directory, { recursive: true }));
  const command =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
  execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'ignore' });
  return {
    TLS_CERT_FILE: path.join(directory, 'cert.pem'),
    TLS_KEY_FILE: path.join(directory, 'key.pem'),
  };
}

test('npm start names every missing variable', async () => {
  assert.deepEqual(await runScript('start', { environment: {} }), {
    exitCode: 1,
    stdout: '',
    stderr: `Invalid environment:
  DATABASE_URL is not set
  SMTP_URL is not set
  MAIL_FROM is not set
  PUBLIC_URL is not set
  TLS_CERT_FILE with TLS_KEY_FILE, or TRUSTED_PROXY_ADDRESSES, must be set
`,
  });
});

describe('npm start', REQUIRES_POSTGRES, () => {
  let deployment;
  before(async () => (deployment = await createDeployment()));
  after(() => deployment.remove());

  async function startServer(context, variables) {
    const instance = await startServerInstance({ ...deployment.environment, ...variables });
    context.after(instance.stop);
    return instance;
  }

  test('refuses a database that is not migrated', async (context) => {
    const database = await createEmptyDatabase();
    context.after(database.drop);
    const environment = { ...deployment.environment, DATABASE_URL: database.url };

    assert.match((await runScript('start', { environment })).stderr, /Run "npm run migrate"/);
  });

  test('serves HTTPS with its own certificate', async (context) => {
    const certificate = await createCertificate(context);
    const { url } = await startServer(context, { ...certificate, TRUSTED_PROXY_ADDRESSES: '' });
    const ca = await readFile(certificate.TLS_CERT_FILE);

    const [response] = await once(getOverTls(`${url}/privacy`, { ca }), 'response');

    assert.equal(response.resume().statusCode, 200);
  });

  test('refuses a request that the proxy received without TLS', async (context) => {
    const client = createApiClient((await startServer(context)).url);
    const headers = { 'x-forwarded-proto': 'http' };

    assert.equal((await client.sendRequest('/account', { headers })).outcome, '400 tls_required');
  });

  test('ignores forwarding headers from an untrusted address', async (context) => {
    const { url } = await startServer(context, { TRUSTED_PROXY_ADDRESSES: '192.0.2.1, 192.0.2.2' });

    assert.equal((await createApiClient(url).get('/account')).outcome, '400 tls_required');
  });

  test('answers a health probe without forwarding headers', async (context) => {
    const { url } = await startServer(context);

    assert.equal((await fetch(`${url}/health`)).status, 200);
  });
});
