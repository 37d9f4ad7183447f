export function buildCsvFile(lines) {
  return {
    name: "Equipment register.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(lines.join("\n")),
  };
}
