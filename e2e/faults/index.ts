// Usage: npm run test:faults -- [--seed NUMBER] [--runs COUNT]
// The seed fixes the random draws. The interleaving of the processes still varies between runs.
import { parseArgs } from 'node:util';

import { buildServer } from '../../dev/stack/goServer';
import { Cluster } from './Cluster';
import { runSimulation } from './runSimulation';

function parsePositiveInteger(name: string, text: string): number {
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(`--${name} must be a positive integer, not "${text}"`);
}

async function runSimulations(): Promise<void> {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '1' }, runs: { type: 'string', default: '1' } },
  });
  const firstSeed = parsePositiveInteger('seed', values.seed);
  const runCount = parsePositiveInteger('runs', values.runs);
  const binaryPath = buildServer();

  for (let seed = firstSeed; seed < firstSeed + runCount; seed++) {
    const startTime = performance.now();
    process.stdout.write(`seed ${seed}: `);
    const eventCounts = await Cluster.run(binaryPath, (cluster) => runSimulation(cluster, seed));
    const seconds = Math.round((performance.now() - startTime) / 1000);
    const counts = Object.entries(eventCounts).map(([event, count]) => `${event} ${count}`);
    console.log(`passed in ${seconds} s (${counts.join(', ')})`);
  }
}

runSimulations().catch((error: unknown) => {
  console.error(error instanceof Error ? error.stack : error);
  process.exitCode = 1;
});
