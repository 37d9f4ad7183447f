import clamp from "lodash/clamp";
import minBy from "lodash/minBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { hasCoordinates, orderByDistance } from "./geography";

/** Travel, parking and the signature. */
const MINUTES_PER_STOP = 30;
const GROUP_RADIUS_KM = 50;
/** Assumed between sites without coordinates whose addresses end in the same locality. */
const SAME_LOCALITY_KM = 5;
const KM_PER_DEGREE = 111.2;

/**
 * @typedef {object} DueSite
 * @property {{ id: string, lat?: number, lng?: number, address?: string }} site
 * @property {number} equipmentCount
 * @property {string} earliestDueDate
 */

export function estimateStopMinutes(equipmentCount, minutesPerEquipment) {
  return MINUTES_PER_STOP + equipmentCount * minutesPerEquipment;
}

/**
 * Proposes at most one round per technician and date, the most urgent sites first.
 *
 * A site that needs more than `workdayMinutes` gets a day to itself.
 *
 * @param {object} options
 * @param {DueSite[]} options.dueSites
 * @param {string[]} options.dates Working days in ascending order.
 * @param {string[]} options.technicianIds
 * @param {{ date: string, technician_ids: string[] }[]} options.existingRounds
 * @param {number} options.workdayMinutes
 * @param {number} options.minutesPerEquipment
 * @returns {{
 *   rounds: { key: number, date: string, technicianIds: string[], dueSites: DueSite[] }[],
 *   unplannedSites: DueSite[],
 * }}
 */
export function planRounds(options) {
  const { dueSites, technicianIds, workdayMinutes, minutesPerEquipment } = options;
  const jobs = sortBy(dueSites, "earliestDueDate").map((dueSite) =>
    buildJob(dueSite, minutesPerEquipment, workdayMinutes),
  );
  const days = listAvailability(options);
  let freeSlotCount = sumBy(days, (day) => day.freeTechnicianIds.size);
  let pendingJobs = takeWithinMinutes(jobs, freeSlotCount * workdayMinutes);
  const minutesByTechnicianId = new Map(technicianIds.map((id) => [id, 0]));
  const rounds = [];

  for (const { date, freeTechnicianIds } of days) {
    while (freeTechnicianIds.size > 0 && pendingJobs.length > 0) {
      const targetMinutes = getTargetMinutes(pendingJobs, freeSlotCount, workdayMinutes);
      const group = groupNearbyJobs(pendingJobs, targetMinutes, workdayMinutes);
      const technicianId = minBy([...freeTechnicianIds], (id) => minutesByTechnicianId.get(id));
      const groupSites = group.map((job) => job.dueSite);

      rounds.push({
        key: rounds.length,
        date,
        technicianIds: [technicianId],
        dueSites: orderByDistance(groupSites, getSite),
      });
      minutesByTechnicianId.set(
        technicianId,
        minutesByTechnicianId.get(technicianId) + sumBy(group, "minutes"),
      );
      freeTechnicianIds.delete(technicianId);
      freeSlotCount -= 1;
      pendingJobs = pendingJobs.filter((job) => !group.includes(job));
    }
  }

  const plannedSites = new Set(rounds.flatMap((round) => round.dueSites));
  const unplannedSites = jobs.map((job) => job.dueSite).filter((row) => !plannedSites.has(row));
  return { rounds, unplannedSites };
}

function getSite(dueSite) {
  return dueSite.site;
}

function buildJob(dueSite, minutesPerEquipment, workdayMinutes) {
  const { site, equipmentCount } = dueSite;
  const addressParts = site.address?.split(/[,،\n]/) ?? [];
  return {
    dueSite,
    minutes: Math.min(estimateStopMinutes(equipmentCount, minutesPerEquipment), workdayMinutes),
    point: hasCoordinates(site) ? { lat: site.lat, lng: site.lng } : null,
    longitudeScale: Math.cos((site.lat * Math.PI) / 180),
    locality: addressParts.length > 1 ? addressParts.at(-1).trim().toLowerCase() : null,
  };
}

function listAvailability({ dates, technicianIds, existingRounds }) {
  return dates.map((date) => {
    const busyIds = existingRounds
      .filter((round) => round.date === date)
      .flatMap((round) => round.technician_ids);
    return {
      date,
      freeTechnicianIds: new Set(technicianIds.filter((id) => !busyIds.includes(id))),
    };
  });
}

function takeWithinMinutes(jobs, availableMinutes) {
  let totalMinutes = 0;
  return jobs.filter((job) => {
    totalMinutes += job.minutes;
    return totalMinutes <= availableMinutes;
  });
}

/** Spreads the pending work evenly over the fewest days that hold it. */
function getTargetMinutes(pendingJobs, freeSlotCount, workdayMinutes) {
  const pendingMinutes = sumBy(pendingJobs, "minutes");
  return pendingMinutes / clamp(Math.ceil(pendingMinutes / workdayMinutes), 1, freeSlotCount);
}

/** Takes the most urgent job and its nearest neighbours, up to about `targetMinutes`. */
function groupNearbyJobs([seedJob, ...otherJobs], targetMinutes, workdayMinutes) {
  const neighbours = otherJobs
    .map((job) => ({ job, distanceKm: estimateDistanceKm(seedJob, job) }))
    .filter(({ distanceKm }) => distanceKm <= GROUP_RADIUS_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm);

  const group = [seedJob];
  let groupMinutes = seedJob.minutes;
  for (const { job } of neighbours) {
    if (groupMinutes >= targetMinutes) break;
    if (groupMinutes + job.minutes > workdayMinutes) continue;
    group.push(job);
    groupMinutes += job.minutes;
  }
  return group;
}

/**
 * Runs for every pair of seed and pending job, so it uses an equirectangular approximation
 * instead of geolib. Jobs whose distance is unknown join a group last.
 */
function estimateDistanceKm(first, second) {
  if (first.point && second.point) {
    const latitudeDelta = first.point.lat - second.point.lat;
    const longitudeDelta = (first.point.lng - second.point.lng) * first.longitudeScale;
    return Math.hypot(latitudeDelta, longitudeDelta) * KM_PER_DEGREE;
  }
  return first.locality && first.locality === second.locality ? SAME_LOCALITY_KM : GROUP_RADIUS_KM;
}
