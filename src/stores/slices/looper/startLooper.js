export const startLooper = () => async () => {};
