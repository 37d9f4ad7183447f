import { centreView, clampView, getRenderWindow, toContentPoint, zoomView } from "./viewport";

const frame = { width: 400, height: 600 };
const content = { width: 400, height: 200 };

test("zooming keeps the point under the fingers in place", () => {
  const view = zoomView({ scale: 1, x: 0, y: 0 }, 4, { x: 100, y: 0 });

  expect(toContentPoint({ x: 300, y: 300 }, { frame, content, view })).toEqual({ x: 0.75, y: 0.5 });
});

test("panning stops at the content's edge", () => {
  expect(clampView({ scale: 2, x: 900, y: 50 }, frame, content)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});

test("a position outside the content maps to its edge", () => {
  const view = { scale: 1, x: 0, y: 0 };

  expect(toContentPoint({ x: 200, y: 0 }, { frame, content, view })).toEqual({ x: 0.5, y: 0 });
});

test("the render window is twice the frame at any scale", () => {
  const view = centreView({ x: 0.5, y: 0.5 }, 10, frame, content);

  expect(getRenderWindow({ frame, content, view })).toMatchObject({
    width: expect.closeTo(800),
    height: expect.closeTo(1200),
  });
});
