import {once} from 'node:events';
import {parentPort, workerData} from 'node:worker_threads';

// Loaded on demand, because each codec library takes a noticeable time to load.
const TASK_MODULES = {
  probeFile: './decoder',
  decodeFile: './decoder',
  encodeM4a: './encoder.mjs',
  writeMusicLibrary: './musicLibrary',
};

const sendRequest = async value => {
  parentPort.postMessage({type: 'request', value});
  const [response] = await once(parentPort, 'message');
  return response;
};

const {taskName, args} = workerData;

import(TASK_MODULES[taskName])
  .then(tasks => {
    parentPort.postMessage({type: 'loaded'});
    return tasks[taskName](args, sendRequest);
  })
  .then(
    value => parentPort.postMessage({type: 'result', value}),
    ({code, message}) =>
      parentPort.postMessage({type: 'error', value: {code, message}}),
  );
