export const startMidi = () => async () => {};
