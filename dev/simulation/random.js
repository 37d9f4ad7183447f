import { createHash } from "node:crypto";

import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";
import { v4 as createUuid } from "uuid";

/** Returns random choices that depend only on seed and on the order of the calls. */
export function createRandom(seed) {
  let drawCount = 0;

  function drawBytes() {
    drawCount += 1;
    return createHash("sha256").update(`${seed}:${drawCount}`).digest();
  }

  const drawFraction = () => drawBytes().readUInt32BE() / 2 ** 32;
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    /** Both bounds are inclusive. */
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** Returns undefined for an empty list. */
    pickItem: (items) => items[drawInteger(0, items.length - 1)],
    pickItems: (items, count) => sortBy(items, drawFraction).slice(0, count),
    /** Picks an item with a probability proportional to its `weight`. */
    pickWeighted(items) {
      let remainingWeight = drawFraction() * sumBy(items, "weight");
      return items.find(({ weight }) => (remainingWeight -= weight) < 0);
    },
    createId: () => createUuid({ random: drawBytes() }),
    createText: (prefix) => `${prefix} ${drawBytes().toString("hex", 0, 3)}`,
  };
}
