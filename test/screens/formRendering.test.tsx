import { fillField, getControl, pressControls, renderSeededApp } from '../helpers/renderApp';

// A control receives a new props object each time that it renders.
it.each(['Magenta', 'Nib, F'])(
  'does not re-render the "%s" control on a keystroke',
  async (name) => {
    await renderSeededApp();
    await pressControls('Add your first combo');
    const previousProps = getControl(name).props;

    await fillField('Pen', 'L');

    expect(getControl(name).props === previousProps).toBe(true);
  },
);
