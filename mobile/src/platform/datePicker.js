import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, PlatformColor, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppModal } from "../components/common/AppModal";
import { i18n } from "../i18n";
import { SystemToolbar } from "./SystemToolbar";

const PATTERN_BY_MODE = { date: "yyyy-MM-dd", time: "HH:mm" };

// Both conversions use the device's time zone, so the picked day never shifts.
function parseValue(value, mode) {
  return value ? parse(value, PATTERN_BY_MODE[mode], new Date()) : new Date();
}

function formatValue(date, mode) {
  return format(date, PATTERN_BY_MODE[mode]);
}

// The library's component reopens the dialog whenever a callback prop changes, which would
// discard the user's selection on each render of the parent.
function AndroidDatePicker({ mode, value, onConfirm, onCancel }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(value, mode),
      onValueChange: (event, date) => onConfirm(formatValue(date, mode)),
      onDismiss: () => onCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDatePicker({ mode, value, onConfirm, onCancel }) {
  const [date, setDate] = useState(() => parseValue(value, mode));
  const insets = useSafeAreaInsets();
  const backgroundColor = PlatformColor("secondarySystemGroupedBackground");

  return (
    <AppModal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { backgroundColor, paddingBottom: insets.bottom }]}
      >
        <SystemToolbar
          startAction={{ label: i18n.t("platform.cancel"), onPress: onCancel }}
          endAction={{
            label: i18n.t("platform.done"),
            onPress: () => onConfirm(formatValue(date, mode)),
          }}
        />
        {/* The calendar is taller than a phone in landscape. */}
        <ScrollView bounces={false}>
          <DateTimePicker
            testID="date-picker"
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            locale={i18n.language}
            value={date}
            onValueChange={(event, pickedDate) => setDate(pickedDate)}
          />
        </ScrollView>
      </View>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: "rgba(0, 0, 0, 0.4)" },
  sheet: {
    maxHeight: "100%",
    marginTop: "auto",
    alignItems: "center",
    borderTopLeftRadius: 30,
    borderTopRightRadius: 30,
  },
});

/** DatePicker is open while mounted. Values are "YYYY-MM-DD" or "HH:MM", by mode. */
export const datePicker = {
  DatePicker: Platform.OS === "android" ? AndroidDatePicker : IosDatePicker,
};
