import isEmpty from "lodash/isEmpty";

import { CodedError } from "../domain/errors";
import { pickChangedValues } from "../domain/rowChanges";
import { findPartByCode } from "../queries/parts";
import { getToday } from "../queries/today";

async function requireUniqueCode(store, partId, code) {
  const owner = await findPartByCode(store, code);
  if (owner && owner.id !== partId) {
    throw new CodedError("duplicate_part_code", `code "${code}" belongs to part ${owner.id}`, {
      owner_name: owner.name,
    });
  }
}

/** `fields` has code, name, unit_price_minor and stock, which is null if it is not tracked. */
export async function createPart(store, fields) {
  const id = store.createId();
  await requireUniqueCode(store, id, fields.code);
  await store.enqueueInsert("parts", { id, ...fields }, { localValues: { retired_on: null } });
  return id;
}

export async function updatePart(store, part, fields) {
  const values = pickChangedValues(part, fields);
  if (values.code && !part.retired_on) await requireUniqueCode(store, part.id, values.code);
  if (!isEmpty(values)) await store.enqueueUpdate("parts", part.id, values);
}

export async function retirePart(store, part) {
  await store.enqueueUpdate("parts", part.id, { retired_on: await getToday(store) });
}

export async function restorePart(store, part) {
  await requireUniqueCode(store, part.id, part.code);
  await store.enqueueUpdate("parts", part.id, { retired_on: null });
}
