import { reloadAppAsync } from "expo";
import { Component } from "react";
import { useTranslation } from "react-i18next";

import { FailureNotice } from "./FailureNotice";

function CrashNotice() {
  const { t } = useTranslation();
  return (
    <FailureNotice
      title={t("states.crashTitle")}
      message={t("states.crashMessage")}
      action={{
        label: t("states.restart"),
        icon: "refresh",
        onPress: () => reloadAppAsync("Render error"),
      }}
    />
  );
}

/** Offers a restart after a render error. The outbox is in SQLite, so a restart keeps it. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? <CrashNotice /> : this.props.children;
  }
}
