export const selectTrackChain = () => undefined;
