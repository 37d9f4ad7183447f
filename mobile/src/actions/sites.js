import isEmpty from "lodash/isEmpty";

import { pickChangedValues, trimValues } from "../domain/rowChanges";
import { getToday } from "../queries/today";
import { buildUpdatePatch } from "../sync/patches";

async function insertRow(store, table, values) {
  const id = store.createId();
  await store.enqueueInsert(table, { id, ...trimValues(values) });
  return id;
}

async function updateRow(store, table, row, values) {
  const changes = pickChangedValues(row, trimValues(values));
  if (!isEmpty(changes)) {
    await store.enqueueUpdate(table, row.id, changes);
  }
}

/** Patches the children that follow `parent`: those that share its current `retired_on`. */
async function buildChildPatches(store, { table, parentField, parent, values }) {
  const childIds = await store.queryValues(
    `SELECT id FROM ${table}
     WHERE ${parentField} = ? AND retired_on IS ? AND data ->> 'replaced_by_id' IS NULL`,
    [parent.id, parent.retired_on ?? null],
  );
  return childIds.map((childId) => buildUpdatePatch(table, childId, values));
}

async function buildRetirementValues(store, isRetired) {
  return { retired_on: isRetired ? await getToday(store) : null };
}

/** Returns the new site's id. */
export function createSite(store, values) {
  return insertRow(store, "sites", values);
}

export function updateSite(store, { site, values }) {
  return updateRow(store, "sites", site, values);
}

/** Retires a site with its systems and equipment, or restores what was retired with it. */
export async function setSiteRetired(store, { site, isRetired }) {
  const values = await buildRetirementValues(store, isRetired);
  const children = { parentField: "site_id", parent: site, values };
  const patches = [
    ...(await buildChildPatches(store, { table: "systems", ...children })),
    ...(await buildChildPatches(store, { table: "equipment", ...children })),
  ];
  return store.enqueueUpdate("sites", site.id, values, { patches });
}

export function deleteSite(store, site) {
  return store.enqueueDelete("sites", site.id);
}

/** Returns the new system's id. */
export function createSystem(store, values) {
  return insertRow(store, "systems", values);
}

export function updateSystem(store, { system, values }) {
  return updateRow(store, "systems", system, values);
}

/** Retires a system with its equipment, or restores what was retired with it. */
export async function setSystemRetired(store, { system, isRetired }) {
  const values = await buildRetirementValues(store, isRetired);
  const patches = await buildChildPatches(store, {
    table: "equipment",
    parentField: "system_id",
    parent: system,
    values,
  });
  return store.enqueueUpdate("systems", system.id, values, { patches });
}

export function deleteSystem(store, system) {
  return store.enqueueDelete("systems", system.id);
}
