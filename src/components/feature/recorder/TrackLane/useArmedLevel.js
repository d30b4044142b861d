import useAudioEvent from '../../../../hooks/useAudioEvent';

/** Calls `onLevel(peakDb)` with the dry input of the armed track at `trackIndex`. */
const useArmedLevel = (trackIndex, onLevel) =>
  useAudioEvent('armedLevels', ({levels}) => {
    const level = levels.find(entry => entry.trackIndex === trackIndex);
    if (level) {
      onLevel(level.peakDb);
    }
  });

export default useArmedLevel;
