// Faults between requests; network.js has those of one request. Each is `(simulation, device)`.

const DAY_MS = 24 * 60 * 60_000;
const MAX_WRITE_COUNT_UNTIL_KILL = 25;

function goOffline(simulation, device) {
  device.isOffline = true;
}

function killApp(simulation, device) {
  device.killApp();
}

function scheduleKill({ random }, device) {
  device.writeCountUntilKill = random.drawInteger(1, MAX_WRITE_COUNT_UNTIL_KILL);
}

function shiftClock({ random }, device) {
  device.clock.errorMs = random.pickItem([-DAY_MS, 0, DAY_MS]);
}

function expireToken({ server }, device) {
  return server.expireTokens(device.user.email);
}

async function signOutAndIn(simulation, device) {
  device.writeCountUntilKill = Infinity;
  device.queuedEvents = [];
  await device.interruptSync(device.sessionController.signOut);
  await device.signIn();
}

/** Delivers any queued events in any order, and leaves some queued to arrive again. */
async function deliverEvents({ random, transformChanges }, device) {
  const events = random.pickItems(device.queuedEvents, random.drawInteger(1, 3));
  device.queuedEvents = device.queuedEvents.filter(
    (event) => !events.includes(event) || random.drawBoolean(),
  );
  for (const changes of events) {
    await device.store.applyChanges(transformChanges(changes));
  }
}

export const FAULTS = [
  { run: deliverEvents, weight: 10 },
  { run: goOffline, weight: 4 },
  { run: scheduleKill, weight: 3 },
  { run: killApp, weight: 2 },
  { run: shiftClock, weight: 2 },
  { run: expireToken, weight: 1 },
  { run: signOutAndIn, weight: 1 },
];
