// A child process that records argv[3] seconds of noise to argv[2] and leaves the take open.
import {createOfflineCore} from '../../../dev/addon/offlineCore';
import {pumpAudio} from '../../support/pumpAudio';
import {createNoise} from '../../support/signals';

const recordNoise = async (filePath, seconds) => {
  const core = createOfflineCore();
  setInterval(core.pollEvents, 10);
  process.on('disconnect', process.exit);
  core.audio.on('recordingStopped', event =>
    process.send({name: 'recordingStopped', ...event}),
  );
  await core.audio.record({
    startFrame: 0,
    takes: [{trackIndex: 0, channelIndex: 0, filePath}],
  });
  await pumpAudio(core, createNoise({seconds}));
  process.send({name: 'inputProcessed'});
};

recordNoise(process.argv[2], Number(process.argv[3]));
