// A Node device whose sync advances only when the simulation says so, which makes a seed repeatable.
import { createNodeDevice } from "../node/createNodeDevice";
import { createNetworkError, NETWORK_OUTCOMES } from "./network";

const SUSPENSION_PROBABILITY = 0.15;

/**
 * @param {object} options
 * @param {import("./runSeed").Simulation} options.simulation
 * @param {string} options.name
 * @param {{token: string, user: object, organisation: object}} options.session
 */
export async function createSimulatedDevice({ simulation, name, session }) {
  const { random, server } = simulation;
  // The sync in progress, and the callback that continues its suspended request.
  let activeSync = null;
  let resumeRequest = null;
  let onSuspended = null;
  let activeKill = null;
  const clock = { errorMs: 0 };

  const device = await createNodeDevice({
    apiUrl: server.apiUrl,
    session,
    createId: random.createId,
    getSystemTime: () => Date.now() + clock.errorMs,
  });
  const state = {
    name,
    clock,
    user: session.user,
    /** The role on the server, which the device may not know yet. */
    role: session.user.role,
    /** The app is killed at this many SQLite writes from now. */
    writeCountUntilKill: Infinity,
    /** Lists of changes that the socket has yet to deliver. */
    queuedEvents: [],
  };

  /** Lets other steps run while the request, or its response, is in transit. */
  async function suspendRandomly(config) {
    if (simulation.hasFaults && !config.signal?.aborted && onSuspended) {
      if (random.drawBoolean(SUSPENSION_PROBABILITY)) {
        await new Promise((resolve) => {
          resumeRequest = resolve;
          onSuspended();
        });
      }
    }
    if (config.signal?.aborted) throw createNetworkError(config);
  }

  async function interceptRequest(config, send) {
    await suspendRandomly(config);
    const outcome = simulation.hasFaults
      ? random.pickWeighted(NETWORK_OUTCOMES)
      : NETWORK_OUTCOMES[0];
    if (outcome.name) simulation.recordStep(device, outcome.name, config.url);
    const response = await outcome.transmit(config, (sentConfig) =>
      simulation.sendRequest(device, sentConfig, send),
    );
    await suspendRandomly(config);
    return response;
  }

  function releaseRequest() {
    resumeRequest?.();
    resumeRequest = null;
  }

  /** Starts or continues a sync, and resolves when it ends or one of its requests is suspended. */
  async function advanceSync() {
    const suspension = new Promise((resolve) => (onSuspended = resolve));
    activeSync ??= device.syncEngine.syncNow().finally(() => (activeSync = null));
    releaseRequest();
    await Promise.race([activeSync, suspension]);
    onSuspended = null;
  }

  /** Runs a step that stops the sync engine, which aborts the suspended request. */
  async function interruptSync(stopEngine) {
    const stopping = stopEngine();
    await new Promise(setImmediate);
    releaseRequest();
    await Promise.allSettled([activeSync]);
    await stopping;
  }

  function killApp() {
    activeKill ??= interruptSync(device.kill);
  }

  function countWrite() {
    device.writeCountUntilKill -= 1;
    if (device.writeCountUntilKill === 0) {
      simulation.recordStep(device, "killDuringWrite");
      killApp();
    }
  }

  async function relaunchIfKilled() {
    if (activeKill === null) return;
    await activeKill;
    activeKill = null;
    device.writeCountUntilKill = Infinity;
    device.queuedEvents = [];
    await device.launch();
  }

  async function signIn() {
    const token = await server.createToken(session.user.email);
    await device.sessionController.startSession({ ...session, token });
  }

  return Object.assign(device, state, {
    interceptRequest,
    onDatabaseWrite: countWrite,
    advanceSync,
    interruptSync,
    killApp,
    isKilled: () => activeKill !== null,
    isTokenExpired: () => device.sessionState.getState().isTokenExpired,
    relaunchIfKilled,
    signIn,
  });
}
