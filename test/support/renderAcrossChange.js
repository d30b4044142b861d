import {concatSignals} from '../../dev/samples';

/** Renders `input`, awaiting `change` before the frame `changeFrame`. Resolves to {left, right}. */
export const renderAcrossChange = async (core, input, changeFrame, change) => {
  const channels = [input].flat();
  const before = core.process(
    channels.map(channel => channel.subarray(0, changeFrame)),
  );
  await change();
  const after = core.process(
    channels.map(channel => channel.subarray(changeFrame)),
  );
  return {
    left: concatSignals(before.left, after.left),
    right: concatSignals(before.right, after.right),
  };
};
