import { createCleanupStack } from "../stack/cleanupStack";
import { createOrganisation } from "../testing/accounts";
import { openDevice, syncDevice } from "./devices";
import { loadCatalogue } from "./loadCatalogue";
import { loadDeadlines } from "./loadDeadlines";
import { loadFloorPlan } from "./loadFloorPlan";
import { loadOrders } from "./loadOrders";
import { loadRound } from "./loadRound";
import { loadVisit } from "./loadVisit";
import { DEMO_LOGINS } from "./logins";
import { createDemoMedia } from "./media";
import { OTHER_ROUNDS, PAST_VISITS, TODAYS_ROUND, TODAYS_VISIT } from "./schedule";
import { DEMO_SITES } from "./sites";

/** Resolves with the members by the keys of `logins`. */
async function createMembers(server, [adminLogin, ...otherLogins]) {
  const organisation = await createOrganisation(server, {
    adminName: adminLogin.name,
    adminEmail: adminLogin.email,
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const otherMembers = await Promise.all(
    otherLogins.map(async (login) => [login.key, await organisation.addMember(login.role, login)]),
  );
  return { [adminLogin.key]: organisation.admin, ...Object.fromEntries(otherMembers) };
}

function buildPastRound({ day, site, technician, excludedCodes = [] }) {
  const codes = DEMO_SITES[site].units
    .map(([code]) => code)
    .filter((code) => !excludedCodes.includes(code));
  return { day, technicians: [technician], stops: [{ site, window: ["09:00", "12:00"], codes }] };
}

/** Creates every round, and resolves with `{ visit, round }` for each visit to carry out. */
async function loadRounds(store, members) {
  const plannedVisits = [];
  for (const visit of PAST_VISITS) {
    plannedVisits.push({ visit, round: await loadRound(store, members, buildPastRound(visit)) });
  }
  plannedVisits.push({ visit: TODAYS_VISIT, round: await loadRound(store, members, TODAYS_ROUND) });
  for (const round of OTHER_ROUNDS) await loadRound(store, members, round);
  return plannedVisits;
}

async function loadOrganisation(server, logins, cleanup) {
  const [members, media] = await Promise.all([
    createMembers(server, logins),
    createDemoMedia(cleanup),
  ]);

  const office = await openDevice(server, members.admin, cleanup);
  await loadCatalogue(office.store, media);
  await loadFloorPlan(office.store, media);
  await loadDeadlines(office.store);
  await loadOrders(office.store);
  const plannedVisits = await loadRounds(office.store, members);
  await syncDevice(office);

  const deviceByKey = {};
  for (const { visit, round } of plannedVisits) {
    deviceByKey[visit.technician] ??= await openDevice(server, members[visit.technician], cleanup);
    const device = deviceByKey[visit.technician];
    await loadVisit(device.store, { visit, round, media });
    await syncDevice(device);
  }
  return members;
}

/**
 * Creates the demo organisation through the API, with the app's own actions on Node devices.
 * Resolves with the members by the keys of `logins`.
 * @param {{ apiUrl: string, mailSink: object }} server
 */
export async function loadDemoData(server, logins = DEMO_LOGINS) {
  const cleanup = createCleanupStack();
  try {
    return await loadOrganisation(server, logins, cleanup);
  } finally {
    await cleanup.runAll();
  }
}
