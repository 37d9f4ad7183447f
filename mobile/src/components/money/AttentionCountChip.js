import { useAttentionCount } from "../../queries/attention";
import { Icon, Row, StatusChip } from "../common";

/** The end of the "Needs attention" menu row: its count, if any, and the chevron. */
export function AttentionCountChip() {
  const count = useAttentionCount();
  return (
    <Row>
      {count > 0 && <StatusChip isSolid tone="error" label={String(count)} />}
      <Icon name="chevron-forward" color="textSecondary" />
    </Row>
  );
}
