const LIMIT_KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "format", "maxItems"];

/** Resolves a $ref, and merges the non-null branches of an anyOf into the property. */
function flattenProperty(property, schemas) {
  if (property.$ref) {
    return flattenProperty(schemas[property.$ref.split("/").pop()], schemas);
  }
  const branches = (property.anyOf ?? []).filter((branch) => branch.type !== "null");
  return Object.assign({}, ...branches.map((branch) => flattenProperty(branch, schemas)), property);
}

function extractSchemaLimits(schema, schemas) {
  const entries = Object.entries(schema.properties).map(([fieldName, property]) => {
    const isNullable = property.anyOf?.some((branch) => branch.type === "null") ?? false;
    const isListedAsRequired = schema.required?.includes(fieldName) ?? false;
    const limits = Object.entries(flattenProperty(property, schemas)).filter(([keyword]) =>
      LIMIT_KEYWORDS.includes(keyword),
    );
    return [
      fieldName,
      { required: isListedAsRequired && !isNullable, ...Object.fromEntries(limits) },
    ];
  });
  return Object.fromEntries(entries);
}

/** Returns the input limits of every object schema: { SchemaName: { field: limits } }. */
function extractFieldLimits(openApiDocument) {
  const schemas = openApiDocument.components.schemas;
  return Object.fromEntries(
    Object.entries(schemas)
      .filter(([, schema]) => schema.properties)
      .map(([schemaName, schema]) => [schemaName, extractSchemaLimits(schema, schemas)]),
  );
}

module.exports = { extractFieldLimits };
