/** Drives the app on `page` by role and accessible name, and counts the taps. */
const createPageDriver = (page) => {
  const getControl = (role, name) => page.getByRole(role, { name, exact: true }).first();

  const createTapper =
    (role) =>
    async (...names) => {
      for (const name of names) {
        await getControl(role, name).click();
        driver.tapCount += 1;
      }
    };

  const driver = {
    page,
    tapCount: 0,
    getControl,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    pressButton: createTapper('button'),
    selectOption: createTapper('radio'),
    toggleCheckbox: createTapper('checkbox'),
    toggleSwitch: createTapper('switch'),
    openTab: createTapper('tab'),
    fillFields: async (textByLabel) => {
      for (const [label, text] of Object.entries(textByLabel)) {
        await getControl('textbox', label).fill(text);
      }
    },
    pickFile: async (buttonName, file) => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        driver.pressButton(buttonName),
      ]);
      await chooser.setFiles(file);
    },
    /** Presses a button and returns the path of the file that it downloads. */
    downloadFile: async (buttonName) => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        driver.pressButton(buttonName),
      ]);
      return download.path();
    },
  };
  return driver;
};

module.exports = { createPageDriver };
