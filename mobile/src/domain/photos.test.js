import { getScaledSize } from "./photos";

test("scales the long edge of a portrait photo down to the limit", () => {
  expect(getScaledSize({ width: 3024, height: 4032 }, 2048)).toEqual({ width: 1536, height: 2048 });
});

test("leaves a small photo at its size", () => {
  expect(getScaledSize({ width: 640, height: 480 }, 2048)).toEqual({ width: 640, height: 480 });
});
