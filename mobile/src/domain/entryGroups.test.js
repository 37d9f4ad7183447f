import { groupRefusedEntries } from "./entryGroups";

function buildEntry(id, code, details = {}, insertedRowIds = []) {
  return { id, error: { code, details }, insertedRowIds, isApplied: false };
}

function groupEntryIds(entries) {
  return groupRefusedEntries(entries).map((group) => group.map(({ id }) => id));
}

test("an entry refused for a missing parent joins the parent's group, transitively", () => {
  const entries = [
    buildEntry("site", "forbidden", {}, ["site-row"]),
    buildEntry("unrelated", "not_found", { row_id: "other-row" }),
    buildEntry("system", "not_found", { row_id: "site-row" }, ["system-row"]),
    buildEntry("equipment", "not_found", { row_id: "system-row" }),
  ];

  expect(groupEntryIds(entries)).toEqual([["site", "system", "equipment"], ["unrelated"]]);
});

test("the entries of each closed intervention form one group", () => {
  const entries = ["a", "b", "a"].map((intervention_id, index) =>
    buildEntry(index, "intervention_closed", { intervention_id }),
  );

  expect(groupEntryIds(entries)).toEqual([[0, 2], [1]]);
});
