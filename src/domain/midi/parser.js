export const MAX_MIDI_VALUE = 127;

export const NOTE_OFF = 0x80;
export const NOTE_ON = 0x90;
export const CONTROL_CHANGE = 0xb0;
export const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;
const FIRST_SYSTEM_STATUS = 0xf0;
const FIRST_REAL_TIME_STATUS = 0xf8;

// A note is a switch here, so any velocity above 0 is fully on.
const DECODERS_BY_COMMAND = {
  [NOTE_OFF]: ([number]) => ({message: 'note', number, value: 0}),
  [NOTE_ON]: ([number, velocity]) => ({
    message: 'note',
    number,
    value: velocity > 0 ? MAX_MIDI_VALUE : 0,
  }),
  [CONTROL_CHANGE]: ([number, value]) => ({message: 'cc', number, value}),
  [PROGRAM_CHANGE]: ([number]) => ({
    message: 'program',
    number,
    value: MAX_MIDI_VALUE,
  }),
};

const getDataByteCount = command =>
  command === PROGRAM_CHANGE || command === CHANNEL_PRESSURE ? 1 : 2;

/**
 * Returns parseBytes(bytes) → [{message, channel, number, value}] for one device's MIDI 1.0 stream.
 * A message can span calls. Messages other than notes, control and program changes are skipped.
 */
export const createMidiParser = () => {
  let runningStatus = null;
  let dataBytes = [];

  const parseByte = byte => {
    if (byte >= FIRST_REAL_TIME_STATUS) {
      return null;
    }
    if (byte > MAX_MIDI_VALUE) {
      // A system message ends the running status, which also skips its data bytes.
      runningStatus = byte < FIRST_SYSTEM_STATUS ? byte : null;
      dataBytes = [];
      return null;
    }
    if (runningStatus === null) {
      return null;
    }
    const command = runningStatus & 0xf0;
    dataBytes.push(byte);
    if (dataBytes.length < getDataByteCount(command)) {
      return null;
    }
    const fields = DECODERS_BY_COMMAND[command]?.(dataBytes);
    dataBytes = [];
    return fields && {...fields, channel: (runningStatus & 0x0f) + 1};
  };

  return bytes => Array.from(bytes, parseByte).filter(Boolean);
};
