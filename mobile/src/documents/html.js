import escapeHtml from "escape-html";

/** Markup that `html` has already escaped, so that nesting does not escape it twice. */
class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (value === null || value === undefined || value === false) return "";
  return escapeHtml(String(value));
}

/**
 * Template tag that escapes every interpolated value except nested `html` results. Arrays are
 * concatenated; null, undefined and false render nothing. Attribute values must be quoted.
 */
export function html(literals, ...values) {
  return new Markup(String.raw({ raw: literals }, ...values.map(serializeValue)));
}

/** Template tag for a style sheet. It does not escape: interpolate constants only. */
export function css(literals, ...constants) {
  return new Markup(String.raw({ raw: literals }, ...constants));
}
