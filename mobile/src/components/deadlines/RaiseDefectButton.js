import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../common";

export function RaiseDefectButton({ equipmentId, interventionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="flag-outline"
      label={t("defects.raise")}
      onPress={() => navigation.navigate("RaiseDefect", { equipmentId, interventionId })}
    />
  );
}
