// Runs SIMULATION_RUN_COUNT consecutive seeds from SIMULATION_SEED. See docs/guarantees.md.
import { inspect } from "node:util";

import countBy from "lodash/countBy";
import range from "lodash/range";

import { runSeed } from "./runSeed";
import { startSimulationServer } from "./server";

const DEFAULT_RUN_COUNT = 5;
const PRINTED_VIOLATION_COUNT = 3;

function readPositiveInteger(name, defaultValue) {
  const value = Number(process.env[name] ?? defaultValue);
  if (!Number.isSafeInteger(value) || value < 1) {
    throw new Error(`${name} must be a positive integer, not "${process.env[name]}"`);
  }
  return value;
}

function printFailure(seed, { steps, violations }, shouldPrintSteps) {
  if (shouldPrintSteps) {
    steps.forEach(({ device, name, note }) => console.error(`  ${device} ${name} ${note}`));
  }
  console.error(`Seed ${seed} failed with ${violations.length} violations`);
  console.error(inspect(violations.slice(0, PRINTED_VIOLATION_COUNT), { depth: 7 }));
  console.error(`Repeat it with: SIMULATION_SEED=${seed} npm run test:simulation`);
}

/** Stops early, without counting the interrupted seed, once signal is aborted. */
async function runSeeds(server, seeds, signal) {
  const summary = { finishedCount: 0, failedSeeds: [], stepNames: [], resultCodes: [] };
  for (const seed of seeds) {
    const result = await runSeed(server, seed);
    if (signal.aborted) break;
    summary.finishedCount += 1;
    summary.stepNames.push(...result.steps.map(({ name }) => name));
    summary.resultCodes.push(...result.resultCodes);
    if (result.violations.length > 0) {
      summary.failedSeeds.push(seed);
      printFailure(seed, result, seeds.length === 1);
    } else {
      console.log(`Seed ${seed} passed with ${result.resultCodes.length} entries`);
    }
  }
  return summary;
}

function printSummary(seeds, { finishedCount, failedSeeds, stepNames, resultCodes }) {
  console.log("Steps:", countBy(stepNames.sort()));
  console.log("Results of entries:", countBy(resultCodes.sort()));
  const outcome = failedSeeds.length > 0 ? `failed: ${failedSeeds.join(", ")}` : "none failed";
  console.log(`Finished ${finishedCount} of ${seeds.length} seeds from ${seeds[0]}; ${outcome}`);
}

async function main() {
  const firstSeed = readPositiveInteger("SIMULATION_SEED", 1);
  const defaultRunCount = process.env.SIMULATION_SEED ? 1 : DEFAULT_RUN_COUNT;
  const runCount = readPositiveInteger("SIMULATION_RUN_COUNT", defaultRunCount);
  const seeds = range(firstSeed, firstSeed + runCount);
  const interruption = new AbortController();
  for (const signalName of ["SIGINT", "SIGTERM"]) {
    process.on(signalName, () => interruption.abort());
  }

  const server = await startSimulationServer();
  try {
    const summary = await runSeeds(server, seeds, interruption.signal);
    printSummary(seeds, summary);
    const hasPassed = summary.finishedCount === runCount && summary.failedSeeds.length === 0;
    process.exitCode = hasPassed ? 0 : 1;
  } finally {
    await server.stop();
  }
}

main();
