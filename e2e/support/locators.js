// Covered screens stay in the page, so these match only what is visible.

export function getButton(page, name) {
  return page.getByRole("button", { name }).filter({ visible: true }).last();
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function getHeading(page, name) {
  return page.getByRole("heading", { name }).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}
