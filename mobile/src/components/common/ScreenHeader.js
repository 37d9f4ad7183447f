import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailPaneContext } from "../../context/DetailPaneContext";
import { useAndroidBack } from "../../hooks/useAndroidBack";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { createUseStyles } from "../../styles";
import { IconButton } from "./IconButton";
import { Row } from "./Layout";
import { SyncBadge } from "./SyncBadge";
import { Text } from "./Text";

// A longer title does not fit beside the sync badge at the size of `pageTitle`.
const MAX_PAGE_TITLE_LENGTH = 13;

function useIsRootScreen() {
  const route = useRoute();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isInDetailPane = useContext(DetailPaneContext);
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  return isFirstRoute || (isInTabs && !isInDetailPane);
}

/** A large title on a tab's screen; a back button and a compact title on a pushed one. */
export function ScreenHeader({ title, subtitle, action, hasSyncBadge = true, onBack }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAndroidBack(onBack);
  const isLargeText = useIsLargeText();
  // The list beside the pane shows the badge.
  const isBadgeVisible = !useContext(DetailPaneContext) && hasSyncBadge;
  const isLarge = useIsRootScreen() && !onBack;
  const largeVariant = title?.length > MAX_PAGE_TITLE_LENGTH ? "title" : "pageTitle";
  const variant = isLarge ? largeVariant : "section";
  const caption = Boolean(subtitle) && (
    <Text variant="caption" numberOfLines={isLargeText ? 2 : 1}>
      {subtitle}
    </Text>
  );
  return (
    <Row style={styles.header}>
      {!isLarge && (
        <IconButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={onBack ?? (() => navigation.goBack())}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        {isLarge && caption}
        <Text
          role="heading"
          variant={variant}
          numberOfLines={variant === "pageTitle" ? 1 : 2}
          adjustsFontSizeToFit={isLarge}
        >
          {title}
        </Text>
        {!isLarge && caption}
      </View>
      {isBadgeVisible && <SyncBadge isCompact={isLargeText || (!isLarge && Boolean(action))} />}
      {action && <IconButton {...action} />}
    </Row>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  header: { minHeight: 72, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
  backButton: { marginEnd: spacing.xs },
  titles: { flex: 1 },
}));
