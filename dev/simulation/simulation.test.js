import { MUTATIONS } from "./mutations";
import { runSeed } from "./runSeed";
import { startSimulationServer } from "./server";

const STARTUP_TIMEOUT_MS = 240_000;
const MAX_MUTATED_SEED = 4;

let server;

beforeAll(async () => {
  server = await startSimulationServer();
}, STARTUP_TIMEOUT_MS);

afterAll(() => server?.stop());

/** Returns the invariants of the first seed that fails. Not every seed repeats a push. */
async function listViolatedInvariants(mutation) {
  for (let seed = 1; seed <= MAX_MUTATED_SEED; seed += 1) {
    const { violations } = await runSeed(server, seed, mutation);
    if (violations.length > 0) return violations.map(({ invariant }) => invariant);
  }
  return [];
}

test.each([1, 2, 3])("seed %i violates no invariant", async (seed) => {
  expect((await runSeed(server, seed)).violations).toEqual([]);
});

test("a server without idempotency is caught", async () => {
  expect(await listViolatedInvariants(MUTATIONS.disableIdempotency)).toContain("exactly_once");
});

test("a device without the seq check is caught", async () => {
  expect(await listViolatedInvariants(MUTATIONS.disableSeqCheck)).toContain("device_rows");
});
