import { useTranslation } from "react-i18next";

import { resolveNotesConflict } from "../../../actions/notes";
import { Banner, Button, Card, Row, Text } from "../../../components/common";
import { useAction } from "../../../hooks/useAction";
import { createUseStyles } from "../../../styles";

export function NotesConflictBanner({ onCompare }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      message={t("notes.conflictTitle")}
      action={{ label: t("notes.compare"), onPress: onCompare }}
    />
  );
}

function VersionCard({ title, text, ...buttonProps }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Text variant="eyebrow">{title}</Text>
      <Text selectable color={text ? "textPrimary" : "textSecondary"} style={styles.text}>
        {text || t("notes.empty")}
      </Text>
      <Button size="compact" variant="tinted" {...buttonProps} />
    </Card>
  );
}

/** Shows both texts side by side until the user keeps one or both. */
export function NotesConflict({ interventionId, conflict }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const resolve = useAction(resolveNotesConflict);
  const getButtonProps = (choice) => ({
    label: t(`notes.keep.${choice}`),
    disabled: resolve.isPending,
    onPress: () => resolve.run({ interventionId, conflict, choice }),
  });
  return (
    <>
      <Banner
        tone="warning"
        title={t("notes.conflictTitle")}
        message={t("notes.conflictMessage")}
      />
      <Row style={styles.versions}>
        <VersionCard
          title={t("notes.ownText")}
          text={conflict.ownText}
          {...getButtonProps("own")}
        />
        <VersionCard
          title={t("notes.serverText")}
          text={conflict.serverText}
          {...getButtonProps("server")}
        />
      </Row>
      <Button icon="git-merge-outline" {...getButtonProps("both")} />
    </>
  );
}

const useStyles = createUseStyles(({ spacing }) => ({
  versions: { alignItems: "stretch" },
  card: { flex: 1, padding: spacing.md, paddingTop: spacing.lg },
  text: { flexGrow: 1 },
}));
