import { MUTATIONS } from "./mutations";
import { runSeed } from "./runSeed";
import { startSimulationServer } from "./server";

const STARTUP_TIMEOUT_MS = 240_000;

let server;

beforeAll(async () => {
  server = await startSimulationServer();
}, STARTUP_TIMEOUT_MS);

afterAll(() => server?.stop());

async function listViolatedInvariants(seed, mutation) {
  const { violations } = await runSeed(server, seed, mutation);
  return violations.map(({ invariant }) => invariant);
}

test.each([1, 2, 3])("seed %i violates no invariant", async (seed) => {
  expect((await runSeed(server, seed)).violations).toEqual([]);
});

test("a server without idempotency is caught", async () => {
  expect(await listViolatedInvariants(1, MUTATIONS.disableIdempotency)).toContain("exactly_once");
});

test("a device without the seq check is caught", async () => {
  expect(await listViolatedInvariants(1, MUTATIONS.disableSeqCheck)).toContain("device_rows");
});
