import { Gesture } from "react-native-gesture-handler";

import { toContentPoint } from "../../domain/viewport";
import { TAP_TOLERANCE_PX } from "./useZoomGestures";

/** Holds the points of a drag, since each render creates new gestures. */
export function createDragRecorder() {
  let points = [];
  return {
    getPoints: () => points,
    setPoints(nextPoints) {
      points = nextPoints;
    },
  };
}

/** Separate from the gestures, because Babel turns callbacks defined beside them into worklets. */
function createCallbacks({ viewport, recorder, onTap, onDrag, onDragEnd }) {
  return {
    handleTap: (event) => onTap(toContentPoint(event, viewport), viewport),
    beginDrag: (event) => recorder.setPoints([toContentPoint(event, viewport)]),
    updateDrag(event) {
      recorder.setPoints([...recorder.getPoints(), toContentPoint(event, viewport)]);
      onDrag(recorder.getPoints(), viewport);
    },
    // A second finger cancels the drag, and starts a pan or a zoom.
    endDrag: (event, isComplete) => onDragEnd(isComplete ? recorder.getPoints() : null, viewport),
  };
}

/** One-finger gestures that report points of the content. */
export function createTouchGestures(options) {
  const callbacks = createCallbacks(options);
  return [
    Gesture.Tap()
      .runOnJS(true)
      .enabled(Boolean(options.onTap))
      .maxDistance(TAP_TOLERANCE_PX)
      .onStart(callbacks.handleTap),
    Gesture.Pan()
      .runOnJS(true)
      .enabled(Boolean(options.onDrag))
      .maxPointers(1)
      .minDistance(TAP_TOLERANCE_PX)
      .onBegin(callbacks.beginDrag)
      .onUpdate(callbacks.updateDrag)
      .onEnd(callbacks.endDrag),
  ];
}
