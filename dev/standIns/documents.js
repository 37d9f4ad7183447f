import { share } from "./share";

function HtmlView({ html }) {
  return <iframe title="Document" sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}

/** Shows a PDF above the app, as the phone's viewer would; downloads any other file. */
async function openFile({ uri, mimeType, fileName }) {
  if (mimeType !== "application/pdf") return share.shareFile({ uri, fileName });

  const dialog = Object.assign(document.createElement("dialog"), { ariaLabel: fileName });
  dialog.dataset.uri = uri;
  dialog.style.cssText =
    "width: 100%; height: 100%; max-width: 900px; max-height: none; padding: 0; border: 0";
  dialog.innerHTML = `
    <form method="dialog" style="position: absolute; top: 8px; right: 8px">
      <button style="padding: 12px 20px; font: 16px system-ui">Close</button>
    </form>
    <iframe title="PDF" style="display: block; width: 100%; height: 100%; border: 0"></iframe>`;
  dialog.querySelector("iframe").src = `/stand-ins/pdf-viewer?${new URLSearchParams({ uri })}`;
  dialog.addEventListener("close", () => dialog.remove());
  document.body.append(dialog);
  dialog.showModal();
}

export const documents = { HtmlView, openFile };
