import { html } from "./html";

describe("html", () => {
  test("escapes interpolated text", () => {
    expect(String(html`<b>${"A&B <Nord>"}</b>`)).toBe("<b>A&amp;B &lt;Nord&gt;</b>");
  });

  test("escapes quotes in an attribute value", () => {
    expect(String(html`<b title="${'" hidden="'}"></b>`)).toBe(
      '<b title="&quot; hidden=&quot;"></b>',
    );
  });

  test("escapes nested markup once", () => {
    const items = ["&", "<"].map((text) => html`<i>${text}</i>`);

    expect(String(html`<b>${items}</b>`)).toBe("<b><i>&amp;</i><i>&lt;</i></b>");
  });

  test("renders zero but not null, undefined or false", () => {
    expect(String(html`${[null, undefined, false, 0]}`)).toBe("0");
  });
});
