const SWITCH_ON_THRESHOLD = 64;

const MESSAGE_NAMES = {cc: 'CC', note: 'Note', program: 'Program'};

export const PEDAL_KINDS = [
  {
    id: 'momentary',
    name: 'Momentary',
    description: 'Sends on when pressed and off when released.',
  },
  {
    id: 'latching',
    name: 'Latching',
    description: 'Sends on with one press and off with the next.',
  },
  {
    id: 'trigger',
    name: '127 only',
    description: 'Sends the same value with every press.',
  },
];

export const getPedalKind = pedalKindId =>
  PEDAL_KINDS.find(kind => kind.id === pedalKindId);

/** Identifies the physical control behind a MIDI event or a mapping. */
export const getControlKey = ({message, channel, number}) =>
  `${message}:${channel}:${number}`;

export const describeControl = ({message, channel, number}) =>
  `${MESSAGE_NAMES[message]} ${number} · channel ${channel}`;

export const isSwitchOn = value => value >= SWITCH_ON_THRESHOLD;

/**
 * Returns the kind of pedal that sent `values` for one press and release. One value alone fits both
 * a latching and a 127-only pedal, so that gives null until detectKindFromSecondPress.
 */
export const detectKindFromFirstPress = values => {
  if (values.length === 1) {
    return null;
  }
  return values.every(isSwitchOn) ? 'trigger' : 'momentary';
};

export const detectKindFromSecondPress = (firstValue, secondValue) =>
  isSwitchOn(firstValue) === isSwitchOn(secondValue) ? 'trigger' : 'latching';

/** `previousValue` is undefined for a control's first event since its device was connected. */
export const isPress = (pedalKind, value, previousValue) => {
  const hasChanged =
    previousValue === undefined ||
    isSwitchOn(value) !== isSwitchOn(previousValue);
  switch (pedalKind) {
    case 'momentary':
      return hasChanged && isSwitchOn(value);
    case 'latching':
      return hasChanged;
    default:
      return true;
  }
};
