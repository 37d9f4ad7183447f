export const OUTCOME_APPEARANCES = {
  passed: { icon: "checkmark", tone: "success" },
  failed: { icon: "alert", tone: "error" },
  not_accessible: { icon: "lock-closed", tone: "warning" },
  not_found: { icon: "help", tone: "warning" },
};
