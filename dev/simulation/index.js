import fc from 'fast-check';
import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { startTestServer } from '../testing/testServer';
import { runScenario } from './runScenario';
import { scenarioArbitrary } from './scenarioArbitrary';

const USAGE =
  'Usage: npm run simulate -- [--seed N] [--run-count M] [--path P]';
const PROGRESS_INTERVAL = 25;

const parseOptions = () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: String(randomInt(2 ** 31)) },
      'run-count': { type: 'string', default: '100' },
      path: { type: 'string' },
    },
  });
  if (!/^\d+$/.test(values.seed) || !/^[1-9]\d*$/.test(values['run-count'])) {
    throw new Error(
      '--seed must be an integer from 0, and --run-count from 1.',
    );
  }
  return {
    seed: Number(values.seed),
    runCount: Number(values['run-count']),
    path: values.path,
  };
};

const runSimulation = async ({ seed, runCount, path }) => {
  const totals = {};
  let passedCount = 0;
  let hasFailed = false;
  const startTime = performance.now();

  const reportPass = counts => {
    for (const [name, count] of Object.entries(counts)) {
      totals[name] = (totals[name] ?? 0) + count;
    }
    passedCount += 1;
    if (!hasFailed && passedCount % PROGRESS_INTERVAL === 0) {
      console.log(`${passedCount} runs passed`);
    }
  };
  const reportFailure = (steps, error) => {
    hasFailed = true;
    console.log(
      `Violation in ${steps.length} steps, shrinking: ${error.message}`,
    );
    throw error;
  };

  const property = fc.asyncProperty(scenarioArbitrary, steps =>
    runScenario(steps).then(reportPass, error => reportFailure(steps, error)),
  );
  const isReplay = path !== undefined;
  await fc.assert(property, {
    seed,
    path,
    numRuns: isReplay ? 1 : runCount,
    endOnFailure: isReplay,
    includeErrorInReport: true,
  });

  const seconds = Math.round((performance.now() - startTime) / 1000);
  console.table(totals);
  console.log(
    `Seed ${seed}: ${passedCount} runs in ${seconds} s, no violation.`,
  );
};

const main = async () => {
  let options;
  try {
    options = parseOptions();
  } catch (error) {
    throw new Error(`${error.message}\n${USAGE}`);
  }
  const testServer = await startTestServer();
  process.env.TEST_SERVER_URL = testServer.url;
  try {
    await runSimulation(options);
  } finally {
    await testServer.stop();
  }
};

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
