import { Banner } from "../../../components/common";
import { getErrorMessage } from "../../../utils/errorMessages";

export function ImportErrorBanner({ error }) {
  return error ? (
    <Banner tone="error" icon="alert-circle" message={getErrorMessage(error)} />
  ) : null;
}
