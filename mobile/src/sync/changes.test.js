import fc from "fast-check";

import { createTestStore } from "../../../dev/testing/testStore";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 100 };

// Versions of one row in the server's order, where null is a deletion, and the order of delivery.
const historyArbitrary = fc
  .array(fc.option(fc.string({ unit: "grapheme" })), { minLength: 1, maxLength: 6 })
  .chain((names) => {
    const indexes = [...names.keys(), ...names.keys()];
    return fc.record({
      names: fc.constant(names),
      deliveredIndexes: fc.shuffledSubarray(indexes, { minLength: indexes.length }),
      hasPendingPatch: fc.boolean(),
    });
  });

test("changes in any order, with repeats, end in the latest version plus the patch", async () => {
  const store = await createTestStore();

  await fc.assert(
    fc.asyncProperty(historyArbitrary, async ({ names, deliveredIndexes, hasPendingPatch }) => {
      const id = store.createId();
      const versions = names.map((name) => (name === null ? null : { id, name }));
      const patchValues = hasPendingPatch ? { address: "Quay 1" } : {};
      if (hasPendingPatch) {
        await store.enqueueUpdate("sites", id, patchValues);
      }

      for (const index of deliveredIndexes) {
        const payload = versions[index];
        await store.applyChanges([{ table: "sites", row_id: id, seq: index + 1, payload }]);
      }

      const latest = versions.at(-1);
      expect(await store.getRow("sites", id)).toEqual(latest && { ...latest, ...patchValues });
    }),
    PROPERTY_OPTIONS,
  );
});
