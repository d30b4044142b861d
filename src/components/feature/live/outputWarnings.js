import {selectRoute} from '../../../stores/slices/audio/selectors';

const WARNINGS_BY_OUTPUT_KIND = {
  builtIn: {
    icon: 'volume-high',
    summary: 'The speaker can feed back. Use headphones.',
    title: 'Monitor through the speaker?',
    message:
      'The microphone will pick up the speaker, which can cause loud feedback. Turn the volume down first.',
  },
  bluetooth: {
    icon: 'bluetooth-audio',
    summary:
      'Bluetooth delays your voice. You can record with the monitor off.',
    title: 'Monitor over Bluetooth?',
    message:
      'You will hear yourself late, often by a quarter of a second. Recording works with the monitor off.',
  },
};

/** Returns the warning about monitoring on the current output, or undefined if it is safe. */
export const selectOutputWarning = state =>
  WARNINGS_BY_OUTPUT_KIND[selectRoute(state)?.output.kind];
