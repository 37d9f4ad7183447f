import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { signReport } from "../../../actions/reports";
import { Banner } from "../../../components/common";
import { getRecipientsRules, RecipientsField } from "../../../components/documents/RecipientsField";
import {
  FormField,
  FormScreen,
  FormTextField,
  getFieldRules,
  SwitchField,
} from "../../../components/forms";
import { usePlatform } from "../../../context/PlatformContext";
import { useStore } from "../../../context/StoreContext";
import { isSignatureDrawn } from "../../../domain/signature";
import { useCurrentUser } from "../../../queries/users";
import { playHaptic } from "../../../utils/haptics";
import { ReportSummaryCard } from "./ReportSummaryCard";
import { SignaturePad } from "./SignaturePad";
import { useAwaitingSignature } from "./useAwaitingSignature";
import { useReportDraft } from "./useReportDraft";

/** `isComplete` turns false if a colleague reopens a checklist; the draft can still be signed. */
export function SignatureForm({ visit, isComplete }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const user = useCurrentUser();
  const { print } = usePlatform();
  const { draft, imagesQuery, getImages, isOutdated, updateDraft } = useReportDraft(visit);
  const { site } = visit;
  const isLabourMissing = draft.billing?.labour_rate_minor > 0 && visit.timeEntries.length === 0;
  const contactName = site.contact_name ?? "";
  const form = useForm({
    defaultValues: {
      signerName: contactName,
      strokes: [],
      recipients: site.contact_email ? [site.contact_email] : [],
      isCustomerAbsent: false,
      absenceReason: "",
    },
  });
  const isCustomerAbsent = useWatch({ control: form.control, name: "isCustomerAbsent" });
  useAwaitingSignature(draft.interventionId);

  // A drawn signature belongs to one signer and one report, so changing either clears it.
  function changeSigner(isAbsent) {
    form.setValue("isCustomerAbsent", isAbsent, { shouldDirty: true });
    form.setValue("signerName", isAbsent ? user.name : contactName);
    form.resetField("strokes");
    form.clearErrors();
  }

  function updateReport() {
    updateDraft();
    form.resetField("strokes");
  }

  function openTimeTab() {
    navigation.popTo("Intervention", { interventionId: draft.interventionId, tab: "time" });
  }

  async function confirmSignature(values) {
    await signReport(store, {
      draft,
      print,
      imageUriById: await getImages(),
      signerName: values.signerName.trim(),
      strokes: values.strokes,
      absenceReason: values.isCustomerAbsent ? values.absenceReason.trim() : null,
      recipients: values.recipients,
    });
    playHaptic("success");
  }

  return (
    <FormScreen
      title={t("signature.title")}
      subtitle={site.name}
      form={form}
      onSubmit={confirmSignature}
      submitLabel={t("signature.confirm")}
      submitIcon="lock-closed-outline"
    >
      {isOutdated && (
        <Banner
          tone="warning"
          message={t("signature.outdated")}
          action={isComplete && { label: t("signature.updateReport"), onPress: updateReport }}
        />
      )}
      {isLabourMissing && (
        <Banner
          tone="warning"
          message={t("signature.noTime")}
          action={{ label: t("time.add"), onPress: openTimeTab }}
        />
      )}
      <ReportSummaryCard draft={draft} imagesQuery={imagesQuery} />
      <FormTextField
        name="signerName"
        label={t(isCustomerAbsent ? "signature.technicianName" : "signature.signerName")}
        rules={getFieldRules("ReportCreate", "signer_name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        component={SignaturePad}
        name="strokes"
        label={t(isCustomerAbsent ? "signature.technicianSignature" : "reportDocument.signature")}
        rules={{ validate: (strokes) => isSignatureDrawn(strokes) || t("signature.missing") }}
      />
      <FormField
        component={RecipientsField}
        name="recipients"
        rules={getRecipientsRules({ required: false })}
      />
      <SwitchField
        label={t("reportDocument.customerNotAvailable")}
        hint={t("signature.absenceHint")}
        value={isCustomerAbsent}
        onChange={changeSigner}
      />
      {isCustomerAbsent && (
        <FormTextField
          name="absenceReason"
          label={t("signature.absenceReason")}
          rules={getFieldRules("ReportCreate", "absence_reason", { required: true })}
        />
      )}
    </FormScreen>
  );
}
