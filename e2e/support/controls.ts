/** Taps the last match, which is the topmost when a dialog or sheet is open. */
export function tapControl(page, role, name) {
  return page.getByRole(role, {name, exact: true}).last().tap();
}

export function tapButton(page, name) {
  return tapControl(page, 'button', name);
}
