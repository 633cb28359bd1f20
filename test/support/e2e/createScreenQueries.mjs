/** Returns queries and actions by role and visible text. A string matches exactly; a RegExp matches a part. */
export function createScreenQueries(page) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });

  return {
    getButton: name => getByRole('button', name),
    getField: label => getByRole('textbox', label),
    getHeading: name => getByRole('heading', name),
    getRadio: name => getByRole('radio', name),
    getTab: name => getByRole('tab', name),
    // Screens lower in the navigation stack stay mounted.
    getText: text => page.getByText(text, { exact: true }).filter({ visible: true }),
    getToast: text => page.getByRole('alert').filter({ hasText: text }),

    tapButton: name => getByRole('button', name).click(),
    tapLink: name => getByRole('link', name).click(),
    tapRadio: name => getByRole('radio', name).click(),
    tapTab: name => getByRole('tab', name).click(),
    /** Taps a button in the sheet or dialog whose title is `dialogTitle`. */
    tapDialogButton: (dialogTitle, name) =>
      getByRole('dialog', dialogTitle).getByRole('button', { name, exact: true }).click(),
    fillField: (label, text) => getByRole('textbox', label).fill(text),
    pickOption: (label, optionLabel) => getByRole('combobox', label).selectOption({ label: optionLabel }),
  };
}
