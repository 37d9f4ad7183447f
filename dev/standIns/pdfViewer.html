<!doctype html>
<meta charset="utf-8" />
<title>PDF</title>
<style>
  body {
    margin: 0;
    padding: 64px 8px 8px;
    background: #44404f;
  }
  canvas {
    display: block;
    width: 100%;
    margin-bottom: 8px;
  }
</style>
<script type="module">
  // Draws every page with PDF.js, which also works where the browser has no PDF plugin.
  import { getDocument, GlobalWorkerOptions } from "./pdfjs/pdf.mjs";

  GlobalWorkerOptions.workerSrc = "./pdfjs/pdf.worker.mjs";
  const response = await fetch(new URLSearchParams(location.search).get("uri"));
  const pdf = await getDocument({ data: await response.arrayBuffer() }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: 2 });
    const canvas = Object.assign(document.createElement("canvas"), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvasContext: canvas.getContext("2d"), viewport }).promise;
    document.body.append(canvas);
  }
</script>
