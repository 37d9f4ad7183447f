import { extractFieldLimits } from "./fieldLimits";

function extractNameLimits(property, otherSchemas = {}) {
  const Site = { properties: { name: property }, required: ["name"] };
  return extractFieldLimits({ components: { schemas: { Site, ...otherSchemas } } }).Site.name;
}

test("a field keeps its limits and drops other keywords", () => {
  const limits = extractNameLimits({ type: "string", title: "Name", minLength: 1, maxLength: 9 });

  expect(limits).toEqual({ required: true, minLength: 1, maxLength: 9 });
});

test("a nullable field is optional and has the limits of its non-null branch", () => {
  const limits = extractNameLimits({ anyOf: [{ type: "string", maxLength: 9 }, { type: "null" }] });

  expect(limits).toEqual({ required: false, maxLength: 9 });
});

test("a referenced schema contributes its limits", () => {
  const limits = extractNameLimits(
    { $ref: "#/components/schemas/Email" },
    { Email: { type: "string", format: "email" } },
  );

  expect(limits).toEqual({ required: true, format: "email" });
});
