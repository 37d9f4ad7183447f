import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  Text,
} from "../../../components/common";
import { useAction } from "../../../hooks/useAction";
import { useDraft } from "../../../queries/drafts";
import { useSetupProgress } from "../../../queries/sites";

const HIDDEN_DRAFT_KEY = "firstRunCardHidden";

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
      <Column gap="sm">
        {steps.map(({ key, isDone }) => (
          <Row key={key} accessible role="checkbox" aria-checked={Boolean(isDone)} aria-disabled>
            <Icon
              name={isDone ? "checkmark-circle" : "ellipse-outline"}
              color={isDone ? "successText" : "inputBorder"}
            />
            <Column isFlexible>
              <Text color={isDone ? "textSecondary" : "textPrimary"}>
                {t(`firstRun.steps.${key}`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
      <Button
        label={t(`firstRun.steps.${nextStep.key}`)}
        onPress={() => navigation.navigate(nextStep.routeName, nextStep.params)}
      />
    </Card>
  );
}
