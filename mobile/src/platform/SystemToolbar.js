import { PlatformColor, Pressable, StyleSheet, Text, View } from "react-native";

function ToolbarButton({ label, onPress }) {
  return (
    <Pressable
      accessibilityRole="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={[styles.label, { color: PlatformColor("link") }]}>{label}</Text>
    </Pressable>
  );
}

/** The top bar of an iOS sheet, in the system's colours. Each action is { label, onPress }. */
export function SystemToolbar({ title, startAction, endAction }) {
  return (
    <View style={styles.toolbar}>
      <ToolbarButton {...startAction} />
      <Text numberOfLines={1} style={[styles.title, { color: PlatformColor("label") }]}>
        {title}
      </Text>
      <ToolbarButton {...endAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", alignSelf: "stretch" },
  button: { minHeight: 52, justifyContent: "center", paddingHorizontal: 18 },
  pressedButton: { opacity: 0.4 },
  label: { fontSize: 17 },
  title: { flex: 1, fontSize: 17, fontWeight: "600", textAlign: "center" },
});
