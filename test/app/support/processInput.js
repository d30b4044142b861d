import {act} from '@testing-library/react-native';

/** Runs `input` through the rendered app, delivers the core's events and returns the left output. */
export const processInput = async (phone, input) => {
  const {left} = phone.soundCard.process([input]);
  await act(async () => phone.hardware.pollEvents());
  return left;
};
