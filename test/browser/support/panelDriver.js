/** Operates the dev panel as a user does, opening and closing it on a narrow window. */
export const createPanelDriver = page => {
  const panel = page.getByRole('complementary', {name: 'Dev panel'});
  const getControl = (role, name) => panel.getByRole(role, {name, exact: true});

  const runInPanel = async action => {
    const openButton = getControl('button', 'Open dev panel');
    const closeButton = getControl('button', 'Close dev panel');
    const isFolding = await openButton.isVisible();
    if (isFolding && (await closeButton.isHidden())) {
      await openButton.click();
    }
    await action(panel);
    if (isFolding) {
      await closeButton.click();
    }
  };

  return {
    runInPanel,
    setSwitch: (name, isOn) =>
      runInPanel(() => getControl('switch', name).setChecked(isOn)),
    pressButton: name => runInPanel(() => getControl('button', name).click()),
    selectChoice: name => runInPanel(() => getControl('radio', name).click()),
    setNumber: (name, value) =>
      runInPanel(() => getControl('textbox', name).fill(String(value))),
  };
};
