/** Usage: npm run test:simulation -- [--seed-count N] [--first-seed N] */
import { parseArgs } from 'node:util';

import { runScript } from '../runScript';
import { startTestStack } from '../stack/testStack';
import { simulateSeed } from './simulateSeed';

const { values } = parseArgs({
  options: {
    'seed-count': { type: 'string', default: '8' },
    'first-seed': { type: 'string', default: '1' },
  },
});

runScript(async () => {
  const seedCount = Number(values['seed-count']);
  const firstSeed = Number(values['first-seed']);
  const stack = await startTestStack();
  let failureCount = 0;

  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    await simulateSeed(seed).catch((error: unknown) => {
      failureCount += 1;
      console.error(`Seed ${seed}: ${String(error)}`);
    });
  }
  await stack.stop();
  console.log(`simulation: ${seedCount - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount === 0 ? 0 : 1;
});
