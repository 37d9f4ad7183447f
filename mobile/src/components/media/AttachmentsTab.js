export function AttachmentsTab() {
  return null;
}
