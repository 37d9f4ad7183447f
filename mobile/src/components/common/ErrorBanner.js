import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "./Banner";

/** Shows `error` in the user's words, or nothing without one. */
export function ErrorBanner({ error }) {
  return error ? <Banner tone="error" message={getErrorMessage(error)} /> : null;
}
