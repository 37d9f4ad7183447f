import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from "../../../components/common";
import { PREFERENCE_KEY_PREFIX } from "../../../domain/drafts";
import { useAction } from "../../../hooks/useAction";
import { useDraft } from "../../../queries/drafts";
import { useSetupProgress } from "../../../queries/sites";
import { createUseStyles } from "../../../styles";

const HIDDEN_DRAFT_KEY = `${PREFERENCE_KEY_PREFIX}firstRunCardHidden`;

const hideCard = (store) => store.setDraft(HIDDEN_DRAFT_KEY, true);

// The checklist comes before the equipment, which takes its interval and deadlines from it.
function listSteps(progress) {
  const siteId = progress.first_site_id;
  return [
    { key: "site", isDone: siteId !== null, routeName: "SiteForm" },
    { key: "checklist", isDone: progress.has_checklist, routeName: "Checklists" },
    {
      key: "equipment",
      isDone: progress.has_equipment,
      routeName: "SiteDetail",
      params: { siteId },
    },
    { key: "invitation", isDone: progress.has_colleague, routeName: "Members" },
    { key: "round", isDone: progress.has_round, routeName: "RoundEditor" },
  ];
}

/** Every step can be opened, so that an admin who works alone can skip the invitation. */
function StepRow({ step: { key, isDone }, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable role="checkbox" aria-checked={Boolean(isDone)} onPress={onPress} style={styles.step}>
      <Icon
        name={isDone ? "checkmark-circle" : "ellipse-outline"}
        color={isDone ? "successText" : "inputBorder"}
      />
      <Column isFlexible>
        <Text color={isDone ? "textSecondary" : "textPrimary"}>{t(`firstRun.steps.${key}`)}</Text>
      </Column>
      {!isDone && <Icon name="chevron-forward" color="textSecondary" />}
    </Touchable>
  );
}

/** Leads a new admin to the first round. It goes away once a round exists. */
export function FirstRunCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: progress } = useSetupProgress();
  const hiddenDraft = useDraft(HIDDEN_DRAFT_KEY);
  const hide = useAction(hideCard);
  if (!progress || progress.has_round || hiddenDraft.isPending || hiddenDraft.data) return null;

  const steps = listSteps(progress);
  const doneCount = steps.filter((step) => step.isDone).length;
  const nextStep = steps.find((step) => !step.isDone);
  const openStep = ({ routeName, params }) => navigation.navigate(routeName, params);
  const progressText = t("firstRun.progress", { done: doneCount, total: steps.length });
  return (
    <Card>
      <Row>
        <Column gap="xxs" isFlexible>
          <Text role="heading" variant="rowTitle">
            {t("firstRun.title")}
          </Text>
          <Text variant="caption">{progressText}</Text>
        </Column>
        <IconButton
          icon="close"
          variant="plain"
          label={t("firstRun.hide")}
          onPress={() => hide.run()}
        />
      </Row>
      <ProgressBar value={doneCount} total={steps.length} label={progressText} />
      <View>
        {steps.map((step) => (
          <StepRow key={step.key} step={step} onPress={() => openStep(step)} />
        ))}
      </View>
      <Button label={t(`firstRun.steps.${nextStep.key}`)} onPress={() => openStep(nextStep)} />
    </Card>
  );
}

const useStyles = createUseStyles(({ sizes, spacing }) => ({
  step: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
}));
