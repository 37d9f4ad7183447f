import { html } from "./html";
import { pageStyles } from "./pageStyles";

/** Renders a user's text with its line breaks, isolated from the direction of the page. */
export function renderText(text) {
  return html`<bdi>${text}</bdi>`;
}

/** Renders the non-empty `texts` on one line, with a separator between them. */
export function renderTextList(texts) {
  return texts.filter(Boolean).map((text, index) => [index > 0 && " · ", renderText(text)]);
}

/** Renders the non-empty `texts` as paragraphs, the first in bold: a name and its address. */
export function renderParty(texts) {
  const [name, ...details] = texts.filter(Boolean);
  return html`<p><strong>${renderText(name)}</strong></p>
    ${details.map((detail) => html`<p class="muted">${renderText(detail)}</p>`)}`;
}

/** @param {"brand" | "success" | "warning" | "error"} tone */
export function renderBadge(tone, label) {
  return html`<span class="badge ${tone}">${label}</span>`;
}

/** Renders `{ label, value }` pairs side by side, leaving out those without a value. */
export function renderFacts(facts) {
  const renderFact = ({ label, value }) =>
    html`<div>
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  return html`<dl class="facts">${facts.filter((fact) => fact.value).map(renderFact)}</dl>`;
}

export function renderSection(title, body) {
  return html`<section>
    <h2>${title}</h2>
    ${body}
  </section>`;
}

/**
 * Renders a table whose rows are never split across pages.
 *
 * @param {{ label: string, isNumeric?: boolean }[]} columns
 * @param {unknown[][]} rows One text or `html` result for each column.
 */
export function renderTable(columns, rows) {
  const classNames = columns.map((column) => column.isNumeric && "numeric");
  const renderRow = (cells) =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${classNames[index]}">${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ label }, index) => html`<th class="${classNames[index]}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

/** Renders the title of a document opposite its issuer: `{ name, address, tax_id }`. */
export function renderLetterhead({ title, subtitle, issuer, logoUri }) {
  return html`<header class="letterhead">
    <div>
      <h1>${title}</h1>
      <p class="muted">${subtitle}</p>
    </div>
    <div class="issuer">
      ${logoUri && html`<img src="${logoUri}" alt="" />`}
      ${renderParty([issuer.name, issuer.address, issuer.tax_id])}
    </div>
  </header>`;
}

/**
 * Returns the HTML source of an A4 document. Its policy allows inline styles and `data:` images
 * only, so that rendering never runs a script or waits for the network.
 *
 * @param {{ language: "en" | "ar", title: string, body: unknown, styles?: unknown }} page
 *   `body` is an `html` result; `styles` is a `css` result that extends `pageStyles`.
 */
export function renderPage({ language, title, body, styles }) {
  return html`<!doctype html>
    <html lang="${language}" dir="${language === "ar" ? "rtl" : "ltr"}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        <style>
          ${[pageStyles, styles]}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}
