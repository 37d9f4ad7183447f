export const SEVERITIES = ["minor", "major", "critical"];

export const SEVERITY_APPEARANCES = {
  minor: { icon: "flag-outline", tone: "warning" },
  major: { icon: "flag", tone: "error" },
  critical: { icon: "warning", tone: "error" },
};

/**
 * A defect that is marked as repaired is `in_repair`, and still open, until the report is signed.
 * @returns {"open" | "in_repair" | "repaired" | "dismissed"}
 */
export function getDefectStatus(defect) {
  if (defect.resolved_at) return defect.dismissal_reason ? "dismissed" : "repaired";
  return defect.resolved_intervention_id ? "in_repair" : "open";
}
