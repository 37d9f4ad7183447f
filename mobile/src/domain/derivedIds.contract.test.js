import cases from "../../../contract/derived-ids.json";
import {
  deriveDefectId,
  deriveEquipmentDeadlineId,
  deriveInspectionId,
  deriveInterventionId,
  deriveInvoiceId,
} from "./derivedIds";

const DERIVE_FUNCTIONS = {
  intervention: deriveInterventionId,
  inspection: deriveInspectionId,
  invoice: deriveInvoiceId,
  defect: deriveDefectId,
  equipment_deadline: deriveEquipmentDeadlineId,
};

test.each(cases)("derives the $kind id $expected", (testCase) => {
  expect(DERIVE_FUNCTIONS[testCase.kind](...testCase.arguments)).toBe(testCase.expected);
});
