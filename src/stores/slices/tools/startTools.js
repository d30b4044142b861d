export const startTools = () => async () => {};
