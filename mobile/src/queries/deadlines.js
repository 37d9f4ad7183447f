// Groups units as `listUnitStates` does, in SQL. Reading a field from a row's JSON is what costs
// time, so the queries scan indexes only. The few units whose routine date does not decide their
// group are read first, and passed on as sets of rowids. A commit in between can change a rowid,
// but it also repeats the read.
import sortBy from "lodash/sortBy";

import { buildSearchCondition } from "../database/search";
import { addMonthsToDate } from "../domain/dates";
import { getLastCoveredDueDate } from "../domain/stops";
import { DEADLINE_GROUPS, getEarliestDue } from "../domain/unitStates";
import { UNIT_STATE_COLUMNS, UNIT_STATE_TABLES } from "./equipment";
import { usePagedStoreQuery, useStoreQuery } from "./storeQuery";

const DEADLINE_TABLES = [...UNIT_STATE_TABLES, "sites"];
const PREVIEW_UNIT_COUNT = 5;
const FORECAST_MONTH_COUNT = 12;

const FURTHER_DEADLINE_SOURCE =
  "equipment_deadlines AS d CROSS JOIN equipment AS e ON e.id = d.equipment_id";
const SITE_FURTHER_DEADLINE_SOURCE =
  "equipment AS e CROSS JOIN equipment_deadlines AS d ON d.equipment_id = e.id";
// Every unit has `next_due`; the comparison makes SQLite scan an index instead of the table.
const IS_IN_SERVICE = "e.retired_on IS NULL AND e.next_due > ''";

// ?1 is today and ?2 the last day that is due soon. Any later `?` continues from ?6.
const ROWID_SETS = `WITH
  further_overdue AS MATERIALIZED (SELECT value FROM json_each(?3)),
  further_due_soon AS MATERIALIZED (SELECT value FROM json_each(?4)),
  flagged AS MATERIALIZED (SELECT value FROM json_each(?5))`;
const IS_OVERDUE = "(e.next_due < ?1 OR +e.rowid IN further_overdue)";
const IS_DUE_SOON = "(e.next_due <= ?2 OR +e.rowid IN further_due_soon)";
const IS_FLAGGED = "(+e.rowid IN flagged)";
const GROUP_CONDITIONS = {
  overdue: IS_OVERDUE,
  flagged: `${IS_FLAGGED} AND NOT ${IS_OVERDUE}`,
  due_soon: `${IS_DUE_SOON} AND NOT ${IS_OVERDUE} AND NOT ${IS_FLAGGED}`,
  later: `NOT ${IS_DUE_SOON} AND NOT ${IS_FLAGGED}`,
};

/** Returns the parameters ?1 to ?5. */
async function readGroupParams(store, today) {
  const lastDueDate = getLastCoveredDueDate(today);
  const further = await store.queryRow(
    `SELECT json_group_array(e.rowid) FILTER (WHERE d.next_due < ?) AS overdue,
       json_group_array(e.rowid) AS due_soon
     FROM ${FURTHER_DEADLINE_SOURCE} WHERE d.next_due <= ?`,
    [today, lastDueDate],
  );
  const flagged = await store.queryValue(
    `SELECT json_group_array(rowid) FROM equipment
     WHERE last_outcome IN ('not_accessible', 'not_found')
       OR id IN (SELECT equipment_id FROM defects WHERE resolved_at IS NULL)`,
  );
  return [today, lastDueDate, further.overdue, further.due_soon, flagged];
}

/** Each word must be in the unit's or in its site's text. */
function readMatchingRowids(store, words) {
  const wordCondition = `(instr(search_text, ?) > 0 OR +rowid IN (
    SELECT e.rowid FROM sites AS s CROSS JOIN equipment AS e ON e.site_id = s.id
    WHERE instr(s.search_text, ?) > 0))`;
  return store.queryValue(
    `SELECT json_group_array(rowid) FROM equipment
     WHERE ${words.map(() => wordCondition).join(" AND ")}`,
    words.flatMap((word) => [word, word]),
  );
}

/** Returns the condition for the units in service that match the filter. */
async function buildFilterCondition(store, { siteId, type, searchText }) {
  const { params: words } = buildSearchCondition("search_text", searchText);
  const matchingRowids = words.length > 0 && (await readMatchingRowids(store, words));
  const conditions = [
    ["e.site_id = ?", siteId],
    // A site has far fewer units than a type, so its index is the one to use.
    [siteId ? "+e.type = ?" : "e.type = ?", type],
    ["+e.rowid IN (SELECT value FROM json_each(?))", matchingRowids],
  ].filter(([, param]) => param);
  return {
    furtherSource: siteId ? SITE_FURTHER_DEADLINE_SOURCE : FURTHER_DEADLINE_SOURCE,
    sql: [IS_IN_SERVICE, ...conditions.map(([sql]) => sql)].join(" AND "),
    params: conditions.map(([, param]) => param),
  };
}

async function readScope(store, { today, filter }) {
  const condition = await buildFilterCondition(store, filter);
  const groupParams = await readGroupParams(store, today);
  return { ...condition, params: [...groupParams, ...condition.params] };
}

async function countGroups(store, scope) {
  const { total, ...counts } = await store.queryRow(
    `${ROWID_SETS} SELECT count(*) AS total,
       count(*) FILTER (WHERE ${GROUP_CONDITIONS.overdue}) AS overdue,
       count(*) FILTER (WHERE ${GROUP_CONDITIONS.flagged}) AS flagged,
       count(*) FILTER (WHERE ${GROUP_CONDITIONS.due_soon}) AS due_soon
     FROM equipment AS e WHERE ${scope.sql}`,
    scope.params,
  );
  return { ...counts, later: total - counts.overdue - counts.flagged - counts.due_soon };
}

/** The first `limit` units are among the first by routine date and the first by further date. */
async function listCandidateIds(store, { scope, group, limit }) {
  const condition = `${scope.sql} AND ${GROUP_CONDITIONS[group]}`;
  const routineUnits = await store.queryRows(
    `${ROWID_SETS} SELECT e.id, e.next_due FROM equipment AS e
     WHERE ${condition} ORDER BY e.next_due, e.id LIMIT ?`,
    [...scope.params, limit],
  );
  const routineIds = routineUnits.map(({ id }) => id);
  if (routineUnits.length < limit) return routineIds;

  const furtherIds = await store.queryValues(
    `${ROWID_SETS} SELECT DISTINCT d.equipment_id FROM ${scope.furtherSource}
     WHERE ${condition} AND d.next_due <= ? ORDER BY d.next_due, d.equipment_id LIMIT ?`,
    [...scope.params, routineUnits.at(-1).next_due, limit],
  );
  return [...routineIds, ...furtherIds];
}

async function listGroupUnits(store, { scope, group, limit }) {
  const units = await store.queryRows(
    `SELECT e.data, s.name AS site_name, ${UNIT_STATE_COLUMNS},
       (SELECT label FROM equipment_deadlines WHERE equipment_id = e.id
        ORDER BY next_due NULLS LAST, id) AS further_label
     FROM equipment AS e LEFT JOIN sites AS s ON s.id = e.site_id
     WHERE e.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(await listCandidateIds(store, { scope, group, limit }))],
  );
  return sortBy(units, [getEarliestDue, "id"]).slice(0, limit);
}

/**
 * Returns `{ [group]: { count, units } }` with the first units of each group.
 * @param {{ siteId?: string, type?: string, searchText?: string }} input.filter
 */
export async function getDeadlineOverview(store, { today, filter = {} }) {
  const scope = await readScope(store, { today, filter });
  const counts = await countGroups(store, scope);
  const overview = {};
  for (const group of DEADLINE_GROUPS) {
    const count = counts[group];
    const limit = PREVIEW_UNIT_COUNT;
    const units = count > 0 ? await listGroupUnits(store, { scope, group, limit }) : [];
    overview[group] = { count, units };
  }
  return overview;
}

/** Lists a group by earliest due date. A unit has `site_name`, `further_label` and its states' inputs. */
export async function listDeadlineGroup(store, { today, filter = {}, group, limit }) {
  const scope = await readScope(store, { today, filter });
  return listGroupUnits(store, { scope, group, limit });
}

/** Counts the routine and further deadlines from today on, in this month and the next eleven. */
export async function listMonthlyDueCounts(store, { today, filter = {} }) {
  const condition = await buildFilterCondition(store, filter);
  const firstMonth = `${today.slice(0, 7)}-01`;
  const params = [today, addMonthsToDate(firstMonth, FORECAST_MONTH_COUNT), ...condition.params];
  const countByDay = (source, dueColumn) =>
    store.queryRows(
      `SELECT ${dueColumn} AS day, count(*) AS dueCount FROM ${source}
       WHERE ${dueColumn} >= ? AND ${dueColumn} < ? AND ${condition.sql} GROUP BY 1`,
      params,
    );
  const days = [
    ...(await countByDay("equipment AS e", "e.next_due")),
    ...(await countByDay(condition.furtherSource, "d.next_due")),
  ];
  return Array.from({ length: FORECAST_MONTH_COUNT }, (_, index) => {
    const month = addMonthsToDate(firstMonth, index);
    const monthDays = days.filter(({ day }) => day.startsWith(month.slice(0, 7)));
    return { month, dueCount: monthDays.reduce((sum, { dueCount }) => sum + dueCount, 0) };
  });
}

export function useDeadlineOverview({ today, filter }) {
  return useStoreQuery({
    key: ["deadlineOverview", today, filter],
    tables: DEADLINE_TABLES,
    read: (store) => getDeadlineOverview(store, { today, filter }),
    keepsPreviousData: true,
  });
}

/** `data` is empty while `group` is null. */
export function useDeadlineGroup({ today, filter, group }) {
  return usePagedStoreQuery({
    key: ["deadlineGroup", today, filter, group],
    tables: DEADLINE_TABLES,
    read: async (store, limit) =>
      group ? listDeadlineGroup(store, { today, filter, group, limit }) : [],
    // Another group's units must not show under this group's title.
    placeholderData: (units, query) => (query?.queryKey.includes(group) ? units : undefined),
  });
}

export function useMonthlyDueCounts({ today, filter }) {
  return useStoreQuery({
    key: ["monthlyDueCounts", today, filter],
    tables: ["equipment", "equipment_deadlines", "sites"],
    read: (store) => listMonthlyDueCounts(store, { today, filter }),
    keepsPreviousData: true,
  });
}

/** `data` is `{ unitCount, siteCount }` of the equipment in service. */
export function useMonitoredCounts() {
  return useStoreQuery({
    key: ["monitoredCounts"],
    tables: ["equipment", "sites"],
    read: (store) =>
      store.queryRow(
        `SELECT (SELECT count(*) FROM equipment AS e WHERE ${IS_IN_SERVICE}) AS unitCount,
           count(*) AS siteCount FROM sites
         WHERE EXISTS (SELECT 1 FROM equipment WHERE site_id = sites.id AND retired_on IS NULL)`,
      ),
  });
}

/** `data` lists the types of the equipment in service. `siteId` is optional. */
export function useEquipmentTypes(siteId) {
  return useStoreQuery({
    key: ["equipmentTypes", siteId],
    tables: ["equipment"],
    read: (store) =>
      store.queryValues(
        `SELECT DISTINCT type FROM equipment
         WHERE retired_on IS NULL AND ${siteId ? "site_id = ?" : "1"} ORDER BY type`,
        siteId ? [siteId] : [],
      ),
  });
}
