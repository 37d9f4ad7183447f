import pickBy from "lodash/pickBy";

import { buildUpdatePatch } from "../sync/patches";

/**
 * Saves the fields that differ from `organisation`, so another admin's edits to the rest survive.
 * @param {?object} [logoSource] input of prepareAttachment; null removes the logo
 */
export async function updateOrganisation(store, { organisation, fields, logoSource }) {
  const values = pickBy(fields, (value, name) => value !== organisation[name]);
  if (logoSource !== undefined) {
    values.logo = logoSource && (await store.prepareAttachment(logoSource));
  }
  if (Object.keys(values).length === 0) return;

  const { logo, ...visibleValues } = values;
  const owner = { owner_table: "organisations", owner_id: organisation.id };
  if (logo !== undefined) {
    visibleValues.logo_attachment_id = logo?.id ?? null;
  }
  await store.enqueue({
    table: "organisations",
    rowId: organisation.id,
    op: "update",
    payload: values,
    patches: [buildUpdatePatch("organisations", organisation.id, visibleValues)],
    attachments: logo ? [{ ...logo, ...owner }] : [],
  });
}
