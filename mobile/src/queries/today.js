import { getDateInTimeZone } from "../domain/dates";

/** Returns the current date in the organisation's time zone. */
export async function getToday(store) {
  const organisation = await store.getOrganisation();
  return getDateInTimeZone(store.clock.now(), organisation.time_zone);
}
