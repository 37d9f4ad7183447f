export function StarterChecklistsButton() {
  return null;
}
