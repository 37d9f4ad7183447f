import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { normalizeScanCode } from "../../domain/scanCodes";
import { Button, Column } from "../common";
import { TextField } from "../forms";

export function ManualCodeForm({ autoFocus, onRead }) {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const [error, setError] = useState();

  function changeCode(text) {
    setCode(text);
    setError(undefined);
  }

  function submitCode() {
    if (normalizeScanCode(code)) {
      Keyboard.dismiss();
      onRead({ code, source: "keyboard" });
    } else {
      setError(t("scan.manual.required"));
    }
  }

  return (
    <Column>
      <TextField
        label={t("scan.manual.code")}
        placeholder={t("scan.manual.placeholder")}
        icon="keypad-outline"
        value={code}
        error={error}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChange={changeCode}
        onSubmitEditing={submitCode}
      />
      <Button icon="search" label={t("scan.manual.submit")} onPress={submitCode} />
    </Column>
  );
}
