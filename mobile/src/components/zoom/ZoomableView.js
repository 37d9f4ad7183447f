import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { centreView, fitSize, INITIAL_VIEW, MAX_SCALE } from "../../domain/viewport";
import { createUseStyles } from "../../styles";
import { IconButton, Row } from "../common";
import { createDragRecorder, createTouchGestures } from "./createTouchGestures";
import { useZoomGestures } from "./useZoomGestures";

const BUTTON_ZOOM_FACTOR = 2;
const FOCUS_SCALE = 2;

function MeasuredContent({ frame, aspectRatio, label, initialFocus, children, ...touchHandlers }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [recorder] = useState(createDragRecorder);
  const content = useMemo(() => fitSize(frame, aspectRatio), [frame, aspectRatio]);
  const { gestures, animatedStyle, view, zoomBy } = useZoomGestures({
    frame,
    content,
    initialView: initialFocus
      ? centreView(initialFocus, FOCUS_SCALE, frame, content)
      : INITIAL_VIEW,
    needsTwoFingers: Boolean(touchHandlers.onDrag),
  });
  const { scale, x, y } = view;
  const viewport = useMemo(
    () => ({ frame, content, view: { scale, x, y } }),
    [frame, content, scale, x, y],
  );
  const touchGestures = createTouchGestures({ viewport, recorder, ...touchHandlers });

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(...gestures, ...touchGestures)}>
        <View
          accessible
          role="img"
          accessibilityLabel={label}
          collapsable={false}
          style={styles.surface}
        >
          <Animated.View style={[styles.content, content, animatedStyle]}>
            {children(viewport)}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="xs" style={styles.buttons}>
        {scale > 1 && (
          <IconButton
            icon="remove"
            label={t("attachments.zoomOut")}
            onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
          />
        )}
        <IconButton
          icon="add"
          label={t("attachments.zoomIn")}
          disabled={scale >= MAX_SCALE}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </>
  );
}

/**
 * Fills its parent with content of `aspectRatio` that pans and zooms. It is laid out by centring
 * and transforms alone, so a right-to-left language does not mirror it.
 *
 * `children(viewport)` gets `{ frame, content, view }`; see domain/viewport.js. `initialFocus`,
 * `onTap(point, viewport)`, `onDrag(points, viewport)` and `onDragEnd(points | null, viewport)` use
 * coordinates from 0 to 1. With `onDrag`, panning takes two fingers.
 */
export function ZoomableView({ style, ...contentProps }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [frame, setFrame] = useState(null);

  // On iOS, a drag to the side would otherwise go back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  function measureFrame({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) {
      setFrame({ width: layout.width, height: layout.height });
    }
  }

  return (
    <View style={[styles.frame, style]}>
      <View onLayout={measureFrame} style={styles.measuredArea}>
        {frame && <MeasuredContent frame={frame} {...contentProps} />}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ radii, spacing }) => ({
  frame: { flex: 1, overflow: "hidden", borderRadius: radii.card },
  measuredArea: { flex: 1 },
  surface: { flex: 1, alignItems: "center", justifyContent: "center" },
  content: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  buttons: { position: "absolute", end: spacing.sm, bottom: spacing.sm },
}));
