import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { clampView, zoomView } from "../../domain/viewport";

export const TAP_TOLERANCE_PX = 6;
const FRAME_CENTRE = { x: 0, y: 0 };

/**
 * Pans and zooms on the UI thread. React renders only when a gesture ends, with the settled `view`.
 * With `needsTwoFingers`, one finger is left for drawing.
 */
export function useZoomGestures({ frame, content, initialView, needsTwoFingers }) {
  const liveView = useSharedValue(initialView);
  const [settledView, setSettledView] = useState(initialView);

  const pan = Gesture.Pan()
    .minPointers(needsTwoFingers ? 2 : 1)
    .minDistance(TAP_TOLERANCE_PX)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = clampView(liveView.get(), frame, content);
      liveView.set({ scale, x: x + changeX, y: y + changeY });
    })
    .onEnd(() => {
      scheduleOnRN(setSettledView, liveView.get());
    });
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - frame.width / 2, y: focalY - frame.height / 2 };
      liveView.set(zoomView(clampView(liveView.get(), frame, content), scaleChange, focus));
    })
    .onEnd(() => {
      scheduleOnRN(setSettledView, liveView.get());
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = clampView(liveView.get(), frame, content);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const view = clampView(settledView, frame, content);

  function zoomBy(factor) {
    const nextView = clampView(zoomView(view, factor, FRAME_CENTRE), frame, content);
    liveView.set(withTiming(nextView));
    setSettledView(nextView);
  }

  return { gestures: [pan, pinch], animatedStyle, view, zoomBy };
}
