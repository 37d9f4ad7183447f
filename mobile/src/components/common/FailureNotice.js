import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { createUseStyles } from "../../styles";
import { EmptyState } from "./EmptyState";

/** An EmptyState that fills the window, for a failure that leaves no screen to show. */
export function FailureNotice(stateProps) {
  const styles = useStyles();
  // A failure during start-up would otherwise stay hidden behind the splash screen.
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <SafeAreaView style={styles.window}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="build" {...stateProps} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  window: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.page },
}));
