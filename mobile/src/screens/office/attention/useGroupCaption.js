import { useFormat } from "../../../hooks/useFormat";
import { useUsersById } from "../../../queries/users";
import { joinDetails } from "../../../utils/formatter";

/** Whose work an attention group is, and when it reached the server. */
export function useGroupCaption(group) {
  const { formatDateTime } = useFormat();
  return joinDetails(useUsersById()[group.user_id]?.name, formatDateTime(group.created_at));
}
