import vectors from "../../../contract/unit-states.json";
import { listUnitStates } from "./unitStates";

test.each(vectors)("a unit due on $earliest_due is $expected", (vector) => {
  const states = listUnitStates({ ...vector, next_due: vector.earliest_due }, vector.today);

  expect(states).toEqual(vector.expected);
});
