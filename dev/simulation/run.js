// Runs SIMULATION_RUN_COUNT consecutive seeds from SIMULATION_SEED. See docs/guarantees.md.
import { inspect } from "node:util";

import countBy from "lodash/countBy";
import range from "lodash/range";

import { runSeed } from "./runSeed";
import { startSimulationServer } from "./server";

const DEFAULT_RUN_COUNT = 5;
const PRINTED_VIOLATION_COUNT = 3;
const PROGRESS_INTERVAL = 25;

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

async function runSeeds(server, seeds) {
  const failedSeeds = [];
  const stepNames = [];
  for (const [index, seed] of seeds.entries()) {
    const result = await runSeed(server, seed);
    stepNames.push(...result.steps.map(({ name }) => name));
    if (result.violations.length > 0) {
      failedSeeds.push(seed);
      printFailure(seed, result, seeds.length === 1);
    }
    if ((index + 1) % PROGRESS_INTERVAL === 0) {
      console.log(`Finished ${index + 1} of ${seeds.length} seeds; ${failedSeeds.length} failed`);
    }
  }
  console.log("Steps:", countBy(stepNames.sort()));
  return failedSeeds;
}

async function main() {
  const firstSeed = readPositiveInteger("SIMULATION_SEED", 1);
  const defaultRunCount = process.env.SIMULATION_SEED ? 1 : DEFAULT_RUN_COUNT;
  const runCount = readPositiveInteger("SIMULATION_RUN_COUNT", defaultRunCount);
  const seeds = range(firstSeed, firstSeed + runCount);
  const server = await startSimulationServer();
  try {
    const failedSeeds = await runSeeds(server, seeds);
    const outcome = failedSeeds.length > 0 ? `failed: ${failedSeeds.join(", ")}` : "all passed";
    console.log(`Seeds ${firstSeed} to ${seeds.at(-1)}: ${outcome}`);
    process.exitCode = failedSeeds.length > 0 ? 1 : 0;
  } finally {
    await server.stop();
  }
}

main();
