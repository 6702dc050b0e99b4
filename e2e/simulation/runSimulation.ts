// Usage: npm run test:sync -- [--seeds COUNT] [--first-seed SEED]
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { splitIntoChunks } from '../../src/domain/collections';
import { getTestDatabaseUrl } from '../support/environment';
import { startTestServer } from '../support/startTestServer';
import { provisionShop } from './provisionShop';
import { simulateShop } from './simulateShop';

/** Sign-in waits for the worker's polling interval, so several shops wait together. */
const SHOPS_PER_PROVISIONING = 10;

const optionsSchema = z.object({
  seeds: z.coerce.number().int().min(1).max(10_000).default(5),
  'first-seed': z.coerce.number().int().default(1),
});

async function runSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: { seeds: { type: 'string' }, 'first-seed': { type: 'string' } },
  });
  const { seeds: seedCount, 'first-seed': firstSeed } = optionsSchema.parse(values);
  const shopIndexes = Array.from({ length: seedCount }, (_, index) => index);
  const failedSeeds: number[] = [];
  const server = await startTestServer(getTestDatabaseUrl());

  try {
    for (const indexes of splitIntoChunks(shopIndexes, SHOPS_PER_PROVISIONING)) {
      const shops = await Promise.all(
        indexes.map(async index => ({
          seed: firstSeed + index,
          clients: await provisionShop(server.url, index),
        })),
      );
      for (const { seed, clients } of shops) {
        try {
          console.log(
            `seed ${seed} converged: ${JSON.stringify(await simulateShop(server, clients, seed))}`,
          );
        } catch (error) {
          console.error(`seed ${seed} failed: ${error instanceof Error ? error.stack : error}`);
          failedSeeds.push(seed);
        }
      }
    }
  } finally {
    await server.stop();
  }

  console.log(`${seedCount - failedSeeds.length} of ${seedCount} seeds converged`);
  if (failedSeeds.length > 0) process.exitCode = 1;
}

void runSimulation();
