import {screen} from '@testing-library/react-native';
import {pressControl} from './renderApp';

export const pickEffect = async (slotNumber, effectLabel) => {
  await pressControl(new RegExp(`^Slot ${slotNumber}:`));
  await pressControl(effectLabel);
};

/** Empties the chain, then fills it from the first slot. */
export const buildChain = async effectNames => {
  for (const slotNumber of [1, 2, 3, 4]) {
    await pickEffect(slotNumber, 'None');
  }
  for (const [index, effectName] of effectNames.entries()) {
    await pickEffect(index + 1, effectName);
  }
};

export const readSlotLabels = () =>
  screen
    .getAllByLabelText(/^Slot \d:/)
    .map(slot => slot.props.accessibilityLabel);
