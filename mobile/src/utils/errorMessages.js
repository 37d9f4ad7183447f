import { i18n } from "../i18n";

/** Translates an error's `code` with its `details`; an unknown code gives a general message. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error?.code}`, "errors.unexpected"], { replace: error?.details });
}
