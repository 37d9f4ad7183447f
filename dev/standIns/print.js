/** Makes real PDFs with the Chromium that the gateway runs. */
export const print = {
  async createPdf(html, { margins } = {}) {
    const response = await fetch("/stand-ins/pdf", {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ html, margins }),
    });
    if (!response.ok) throw new Error(`PDF rendering failed with status ${response.status}`);
    return {
      uri: URL.createObjectURL(await response.blob()),
      pageCount: Number(response.headers.get("X-Page-Count")),
    };
  },
};
