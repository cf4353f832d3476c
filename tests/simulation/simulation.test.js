import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { createSimulatedServer } from './environment/server.js';
import { runSimulation } from './runSimulation.js';

const SEEDS = [1, 2, 3, 4, 5];

describe('90 days of random use with faults', () => {
  let server;

  before(async () => {
    server = await createSimulatedServer();
  });
  after(() => server.stopServer());

  for (const seed of SEEDS) {
    test(`every check holds for seed ${seed}`, async () => {
      const { error } = await runSimulation(server, seed);

      assert.ifError(error);
    });
  }

  test('a seed reproduces its events', async () => {
    // A detail can hold the user id, which the server generates without the seed.
    const removeDetails = ({ events }) => events.map(({ detail, ...event }) => event);

    const firstResult = await runSimulation(server, 6);
    const secondResult = await runSimulation(server, 6);

    assert.deepEqual(removeDetails(secondResult), removeDetails(firstResult));
  });
});
