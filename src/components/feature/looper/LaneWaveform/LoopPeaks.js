import max from 'lodash/max';
import times from 'lodash/times';
import PeakBars, {getBarCount} from '../../../common/PeakBars';

/** Draws `peaks`, which divide a lap equally, across a parent that is `width` wide. */
const LoopPeaks = ({peaks, width, color}) => {
  const barCount = getBarCount(width);
  const peaksPerBar = peaks.length / barCount;
  const bars = times(barCount, index => ({
    frame: index + 0.5,
    peak: max(
      peaks.slice(
        Math.floor(index * peaksPerBar),
        Math.ceil((index + 1) * peaksPerBar),
      ),
    ),
  }));
  const view = {startFrame: 0, endFrame: barCount};
  return <PeakBars {...{bars, view, width, color}} />;
};

export default LoopPeaks;
