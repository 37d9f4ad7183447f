import { useTranslation } from "react-i18next";

import { updateProfile } from "../../actions/members";
import { THEME_PREFERENCES, useThemePreference } from "../../context/ThemeContext";
import { useAction } from "../../hooks/useAction";
import { LANGUAGES } from "../../i18n";
import { changeLanguage } from "../../language";
import { useCurrentUser } from "../../queries/users";
import { Card } from "../common";
import { ChoiceField, SwitchField } from "../forms";

const DIGEST_ROLES = ["dispatcher", "safety_manager"];

/** Language, theme and digest. Each change applies at once. */
export function PreferencesCard() {
  const { t, i18n } = useTranslation();
  const user = useCurrentUser();
  const { themePreference, setThemePreference } = useThemePreference();
  const profileUpdate = useAction(updateProfile);

  async function selectLanguage(language) {
    // Saved first, because a change of direction reloads the app. Mail follows this language.
    if (language !== user.language) await profileUpdate.run({ language });
    await changeLanguage(language);
  }

  return (
    <Card>
      <ChoiceField
        label={t("settings.language")}
        options={LANGUAGES.map(({ code, name }) => ({ value: code, label: name }))}
        value={i18n.language}
        onChange={selectLanguage}
      />
      <ChoiceField
        label={t("settings.theme")}
        columnCount={THEME_PREFERENCES.length}
        options={THEME_PREFERENCES.map((value) => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={themePreference}
        onChange={setThemePreference}
      />
      {DIGEST_ROLES.includes(user.role) && (
        <SwitchField
          label={t("settings.digest")}
          hint={t("settings.digestHint")}
          value={user.is_digest_enabled}
          onChange={(isEnabled) => profileUpdate.run({ is_digest_enabled: isEnabled })}
        />
      )}
    </Card>
  );
}
