import { once } from "node:events";
import path from "node:path";

import express from "express";
import { createProxyMiddleware } from "http-proxy-middleware";

import { createInboxRouter } from "./inboxRouter";
import { createPdfRenderer } from "./pdfRenderer";

function createStandInRouter(pdfRenderer) {
  const router = express.Router();
  router.post("/pdf", express.json({ limit: "200mb" }), async (request, response) => {
    const { pdf, pageCount } = await pdfRenderer.renderPdf(request.body);
    response.type("pdf").set("X-Page-Count", pageCount).send(pdf);
  });
  router.get("/pdf-viewer", (request, response) => {
    response.sendFile("pdfViewer.html", { root: path.join(__dirname, "../standIns") });
  });
  const zxingWasmPath = require.resolve("zxing-wasm/reader/zxing_reader.wasm");
  router.use("/zxing", express.static(path.dirname(zxingWasmPath)));
  router.use("/pdfjs", express.static(path.dirname(require.resolve("pdfjs-dist"))));
  return router;
}

/**
 * Serves the preview, the API (/api), the mail sink (/mail) and the stand-ins' resources
 * (/stand-ins) from one origin, so that the server needs no CORS setting.
 * @param {object} options
 * @param {{ metroUrl: string } | { exportDirectory: string }} options.preview
 */
export async function startGateway({ host = "127.0.0.1", port, stack, preview }) {
  const pdfRenderer = createPdfRenderer();
  const apiProxy = createProxyMiddleware({
    target: stack.apiUrl,
    pathRewrite: { "^/api": "" },
    xfwd: true,
  });
  const metroProxy = preview.metroUrl && createProxyMiddleware({ target: preview.metroUrl });

  const app = express();
  app.use("/api", apiProxy);
  app.use("/mail", createInboxRouter(stack.mailSink));
  app.use("/stand-ins", createStandInRouter(pdfRenderer));
  app.use(metroProxy ?? express.static(preview.exportDirectory));

  const server = app.listen(port, host);
  const upgradedSockets = new Set();
  server.on("upgrade", (request, socket, head) => {
    upgradedSockets.add(socket);
    socket.on("close", () => upgradedSockets.delete(socket));
    const proxy = request.url.startsWith("/api/") ? apiProxy : metroProxy;
    if (proxy) proxy.upgrade(request, socket, head);
    else socket.destroy();
  });
  await once(server, "listening");

  async function stop() {
    server.close();
    server.closeAllConnections();
    upgradedSockets.forEach((socket) => socket.destroy());
    await pdfRenderer.stop();
  }

  return { stop };
}
