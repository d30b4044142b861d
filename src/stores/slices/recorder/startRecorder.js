export const startRecorder = () => async () => {};
