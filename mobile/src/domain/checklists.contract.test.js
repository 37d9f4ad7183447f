import cases from "../../../contract/checklists.json";
import { findBlockers, getCurrentAnswers, getOutcome } from "./checklists";

// A case lists its answers from oldest to latest.
function buildChecklist({ inspection = {}, items, answers }) {
  const recordedAnswers = answers.map((answer, index) => ({
    ...answer,
    id: String(index),
    answered_at: new Date(index).toISOString(),
  }));
  return { inspection, items, currentAnswers: getCurrentAnswers(recordedAnswers.reverse()) };
}

test.each(cases)("$name", (testCase) => {
  const checklist = buildChecklist(testCase);

  expect(getOutcome(checklist)).toBe(testCase.outcome);
  expect(findBlockers(checklist)).toEqual(testCase.blockers);
});
