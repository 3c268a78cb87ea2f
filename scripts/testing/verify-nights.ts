// Plays random nights on every core, one in twenty on iOS, whose fake is slower.
// npm run verify:nights -- [nights] [seed]
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { android, ios } from '../../src/app/testing/nights/platforms';
import { playNights } from '../../src/app/testing/nights/play';

const BATCH = 100;
const [nights = 100_000, firstSeed = 1000] = process.argv.slice(2).map(Number);

// The time zone belongs to a process, so each core has one of its own.
function work() {
  process.on('message', async ({ isIos, ...options }) => {
    const counts = await playNights(isIos ? ios() : android(), options);
    process.send({ ...counts, [isIos ? 'nights on iOS' : 'nights on Android']: options.numRuns });
  });
}

async function lead() {
  const batches = Array.from({ length: Math.ceil(nights / BATCH) }, (_, index) => ({
    isIos: index % 20 === 0,
    seed: firstSeed + index,
    numRuns: Math.min(BATCH, nights - index * BATCH),
  }));
  const totals = {};
  const workers = Array.from({ length: availableParallelism() }, () => fork(__filename));
  process.on('exit', () => workers.forEach((worker) => worker.kill()));

  await Promise.all(
    workers.map(async (worker) => {
      worker.on('exit', (code) => code && process.exit(code));
      for (let batch = batches.shift(); batch; batch = batches.shift()) {
        worker.send(batch);
        const [counts] = await once(worker, 'message');
        for (const [event, count] of Object.entries(counts)) totals[event] = (totals[event] ?? 0) + count;
      }
      worker.disconnect();
    }),
  );
  console.table(totals);
  console.log(`${nights} nights broke no promise.`);
}

void (process.send ? work() : lead());
