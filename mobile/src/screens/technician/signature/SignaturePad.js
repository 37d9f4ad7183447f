import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Line, Path } from "react-native-svg";

import { Button, Row, Text } from "../../../components/common";
import { Field } from "../../../components/forms";
import { buildStrokePath, SIGNATURE_SIZE, SIGNATURE_STROKE_WIDTH } from "../../../domain/signature";
import { createUseStyles, useTheme } from "../../../styles";

const { width, height } = SIGNATURE_SIZE;
const BASELINE = { x1: width * 0.07, x2: width * 0.93, y1: height * 0.78, y2: height * 0.78 };

/** Collects the points of a drag in signature coordinates. */
function createStrokeRecorder({ scale, onStrokeChange, onStrokeEnd }) {
  let stroke = [];
  function addPoint({ x, y }) {
    stroke = [...stroke, { x: x * scale, y: y * scale }];
    onStrokeChange(stroke);
  }
  function endStroke() {
    if (stroke.length > 0) onStrokeEnd(stroke);
    stroke = [];
    onStrokeChange(null);
  }
  return { addPoint, endStroke };
}

/**
 * With no minimum distance, the pad takes the touch before the page can scroll. The recorder is
 * separate because Babel turns callbacks defined here into worklets, which copy their variables.
 */
function createStrokeGesture(recorderOptions) {
  const recorder = createStrokeRecorder(recorderOptions);
  return Gesture.Pan()
    .withTestId("signature-gesture")
    .runOnJS(true)
    .minDistance(0)
    .onBegin(recorder.addPoint)
    .onUpdate(recorder.addPoint)
    .onFinalize(recorder.endStroke);
}

/** A form field whose value is a list of strokes. */
export function SignaturePad({ label, value: strokes, onChange, error }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [padWidth, setPadWidth] = useState(width);
  const [activeStroke, setActiveStroke] = useState(null);
  const finishedPath = useMemo(() => strokes.map(buildStrokePath).join(""), [strokes]);
  const gesture = useMemo(
    () =>
      createStrokeGesture({
        scale: width / padWidth,
        onStrokeChange: setActiveStroke,
        onStrokeEnd: (stroke) => onChange([...strokes, stroke]),
      }),
    [padWidth, strokes, onChange],
  );
  const path = finishedPath + (activeStroke ? buildStrokePath(activeStroke) : "");

  return (
    <View>
      <Row isSpread style={styles.header}>
        <Text variant="label">{label}</Text>
        <Button
          variant="text"
          label={t("common.clear")}
          accessibilityLabel={t("common.clearField", { label })}
          disabled={strokes.length === 0}
          onPress={() => onChange([])}
        />
      </Row>
      <Field error={error}>
        <View style={[styles.frame, error && styles.invalidFrame]}>
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              accessibilityLabel={t("signature.padLabel")}
              collapsable={false}
              onLayout={(event) => setPadWidth(event.nativeEvent.layout.width || width)}
              style={styles.pad}
            >
              <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
                <Line {...BASELINE} stroke={colors.inputBorder} strokeWidth={1.5} />
                <Path
                  d={path}
                  fill="none"
                  stroke={colors.ink}
                  strokeWidth={SIGNATURE_STROKE_WIDTH}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
              {path === "" && (
                <Text variant="caption" color="neutralSolid" align="center" style={styles.prompt}>
                  {t("signature.signHere")}
                </Text>
              )}
            </View>
          </GestureDetector>
        </View>
      </Field>
    </View>
  );
}

const useStyles = createUseStyles(({ colors, radii, shadows, spacing }) => ({
  header: { marginTop: -spacing.md },
  frame: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
  invalidFrame: { borderColor: colors.errorText },
  pad: { aspectRatio: width / height },
  prompt: { position: "absolute", start: 0, end: 0, bottom: spacing.sm, pointerEvents: "none" },
}));
