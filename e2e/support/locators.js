export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Locates the card of a post or conversation by text that it contains. */
export function getCard(page, text) {
  return page.getByRole('button').filter({ hasText: text });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}
