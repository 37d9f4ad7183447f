import { useRef, useState } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { playHaptic } from "../../utils/haptics";
import { Button, Column, Screen, showErrorToast } from "../common";
import { FieldViewsContext } from "./FormFields";
import { useDiscardGuard } from "./useDiscardGuard";

function measureTop(view, ancestorView) {
  return new Promise((resolve) => view.measureLayout(ancestorView, (left, top) => resolve(top)));
}

/**
 * A Screen for the result of `useForm`, with a pinned submit button. `onSubmit(values)` may
 * navigate away, call `form.setError`, or throw; a thrown error shows and the input stays.
 */
export function FormScreen({
  form,
  onSubmit,
  submitLabel,
  submitIcon,
  secondaryAction,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const isMotionReduced = useReducedMotion();
  const [fieldViews] = useState(() => new Map());
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const isSavingRef = useRef(false);
  useDiscardGuard(isDirty, isSavingRef);

  async function scrollToFirstError() {
    const invalidViews = [...fieldViews]
      .filter(([name]) => form.getFieldState(name).invalid)
      .map(([, view]) => view);
    if (invalidViews.length === 0) return;
    playHaptic("error");
    const tops = await Promise.all(
      invalidViews.map((view) => measureTop(view, contentRef.current)),
    );
    scrollRef.current?.scrollTo({ y: Math.min(...tops), animated: !isMotionReduced });
  }

  async function submitForm() {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await form.handleSubmit(onSubmit)();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isSavingRef.current = false;
    }
    scrollToFirstError();
  }

  const footer = (
    <>
      {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      <Button
        isFlexible
        label={submitLabel ?? t("common.save")}
        icon={submitIcon}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FieldViewsContext value={fieldViews}>
        <Screen isNarrow scrollRef={scrollRef} footer={footer} {...screenProps}>
          <View ref={contentRef} collapsable={false}>
            <Column gap="lg">{children}</Column>
          </View>
        </Screen>
      </FieldViewsContext>
    </FormProvider>
  );
}
