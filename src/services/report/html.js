import escapeHtml from "escape-html";

/** Markup that is already safe, and is inserted unescaped. */
export class SafeHtml {
  constructor(markup) {
    this.markup = markup;
  }
}

function renderValue(value) {
  if (value instanceof SafeHtml) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value === null || value === undefined || value === false ? "" : escapeHtml(value);
}

/** A template tag that escapes every interpolated value, except the results of this tag. */
export function html(strings, ...values) {
  return new SafeHtml(strings.map((text, index) => text + renderValue(values[index])).join(""));
}
