import { StatusBar } from "expo-status-bar";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsTablet } from "../../hooks/useIsTablet";
import { LANGUAGES } from "../../i18n";
import { changeLanguage } from "../../language";
import { createUseStyles, useTheme } from "../../styles";
import { Button, Column, Logo, Row, SheetPanel, Text } from "../common";

function LanguageButtons() {
  const styles = useStyles();
  const { i18n } = useTranslation();
  return (
    <Row style={styles.languages}>
      {LANGUAGES.filter(({ code }) => code !== i18n.language).map(({ code, name }) => (
        <Button
          key={code}
          size="compact"
          variant="onBrandTinted"
          icon="language"
          label={name}
          onPress={() => changeLanguage(code)}
        />
      ))}
    </Row>
  );
}

/** The brand above a panel. When the keyboard opens, the brand scrolls away and the panel stays. */
export function SignInLayout({ title, children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const scrollRef = useRef(null);
  const revealPanel = () => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <View style={styles.circle} />
      <ScrollView
        ref={scrollRef}
        onLayout={revealPanel}
        onContentSizeChange={revealPanel}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        <Column gap="lg" style={[styles.hero, !isTablet && styles.phoneHero]}>
          <LanguageButtons />
          <Logo isOnBrand />
          <Text variant="display" color="onBrand">
            {t("signIn.appName")}
          </Text>
          <Text variant="lead" color="onBrand">
            {t("signIn.tagline")}
          </Text>
        </Column>
        <SheetPanel
          style={isTablet ? styles.tabletPanel : { paddingBottom: insets.bottom + spacing.xl }}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </SheetPanel>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles(({ colors, radii, sizes, spacing }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.brand },
  circle: {
    position: "absolute",
    top: 80,
    end: -90,
    width: 260,
    height: 260,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrandHighlight,
  },
  content: { flexGrow: 1, width: "100%", maxWidth: sizes.formMaxWidth, alignSelf: "center" },
  tabletContent: { justifyContent: "center", padding: spacing.xxl },
  hero: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  phoneHero: { flexGrow: 1 },
  languages: { justifyContent: "flex-end", marginBottom: spacing.sm },
  tabletPanel: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
    borderRadius: radii.sheet,
  },
}));
