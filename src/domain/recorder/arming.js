import range from 'lodash/range';

/**
 * Returns [{trackId, trackIndex, channelIndex}] for the armed tracks that an input with
 * `channelCount` channels can record. Each has a channel of its own: the one chosen for it, else
 * `defaultChannelIndex`, else the lowest free one.
 */
export const assignInputChannels = (
  tracks,
  {channelCount, defaultChannelIndex},
) => {
  const armedTracks = tracks
    .filter(track => track.armed)
    .slice(0, channelCount);
  const freeChannels = new Set(range(channelCount));
  const claimChannel = channelIndex =>
    freeChannels.delete(channelIndex) ? channelIndex : null;

  const chosenChannels = armedTracks.map(track =>
    claimChannel(track.inputChannelIndex),
  );
  return armedTracks.map((track, armedIndex) => ({
    trackId: track.id,
    trackIndex: track.index,
    channelIndex:
      chosenChannels[armedIndex] ??
      claimChannel(defaultChannelIndex) ??
      claimChannel(Math.min(...freeChannels)),
  }));
};

/**
 * Returns the IDs of the armed tracks after the arm button of `trackId` is pressed. When every
 * channel is taken, the track replaces the last armed one.
 */
export const toggleArmedTrackId = (armedTrackIds, {trackId, channelCount}) =>
  armedTrackIds.includes(trackId)
    ? armedTrackIds.filter(armedTrackId => armedTrackId !== trackId)
    : [...armedTrackIds.slice(0, channelCount - 1), trackId];
