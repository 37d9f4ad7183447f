import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/sessionStore";
import { useFormat } from "../../hooks/useFormat";
import { useSyncSummary } from "../../queries/syncState";
import { createUseStyles } from "../../styles";
import { joinDetails } from "../../utils/formatter";
import { StatusChip } from "./StatusChip";
import { Touchable } from "./Touchable";

const APPEARANCE_BY_STATE = {
  upToDate: { icon: "cloud-done-outline", tone: "success" },
  syncing: { icon: "sync", tone: "brand" },
  pending: { icon: "cloud-upload-outline", tone: "warning" },
  offline: { icon: "cloud-offline-outline", tone: "neutral" },
  attention: { icon: "alert-circle-outline", tone: "error" },
  problem: { icon: "alert-circle-outline", tone: "error" },
  signIn: { icon: "lock-closed-outline", tone: "error" },
};

function getAppearance({ state, isOnline, isTokenExpired }) {
  if (isTokenExpired) {
    return APPEARANCE_BY_STATE.signIn;
  }
  if (state === "pending" && !isOnline) {
    return { ...APPEARANCE_BY_STATE.pending, icon: APPEARANCE_BY_STATE.offline.icon };
  }
  return APPEARANCE_BY_STATE[state];
}

function SignedInBadge({ isCompact }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const summary = useSyncSummary();
  const { state, count, pulledChangeCount, isTokenExpired } = summary;

  const label = joinDetails(
    t(`sync.badge.${state}`, { count }),
    state === "pending" && isTokenExpired ? t("sync.badge.signIn") : null,
    state === "syncing" && pulledChangeCount > 0 ? formatNumber(pulledChangeCount) : null,
  );
  const compactLabel = count > 0 ? formatNumber(count) : null;
  return (
    <Touchable
      testID="sync-badge"
      accessibilityLabel={label}
      accessibilityHint={t("sync.badge.hint")}
      onPress={() => navigation.navigate("SyncLog")}
      style={styles.target}
    >
      <StatusChip label={isCompact ? compactLabel : label} {...getAppearance(summary)} />
    </Touchable>
  );
}

/** Shows the sync state and opens the sync log. isCompact leaves only the icon and the count. */
export function SyncBadge({ isCompact }) {
  const isSignedIn = useSession((session) => session.status === "signedIn");
  return isSignedIn ? <SignedInBadge isCompact={isCompact} /> : null;
}

const useStyles = createUseStyles(({ sizes }) => ({
  target: {
    maxWidth: "45%",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
}));
