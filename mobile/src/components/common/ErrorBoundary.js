import { reloadAppAsync } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { Component } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { createUseStyles } from "../../styles";
import { EmptyState } from "./EmptyState";

function CrashNotice() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="build"
        title={t("states.crashTitle")}
        message={t("states.crashMessage")}
        action={{
          label: t("states.restart"),
          icon: "refresh",
          onPress: () => reloadAppAsync("Render error"),
        }}
      />
    </ScrollView>
  );
}

/** Offers a restart after a render error. The outbox is in SQLite, so a restart keeps it. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    // An error during start-up would otherwise stay hidden behind the splash screen.
    SplashScreen.hide();
  }

  render() {
    return this.state.hasError ? <CrashNotice /> : this.props.children;
  }
}

const useStyles = createUseStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.page },
}));
