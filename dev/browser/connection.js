import {createModuleEmitter} from '../moduleEmitter';
import {createSocketRpc} from '../rpc';
import {getShellSocketUrl} from './serverUrl';
import {createSoundCard} from './soundCard';
import {pageStatus} from './state';
import {getServerUri} from './transfers';

/** Starts a session on the dev server and returns proxies for its `shell`, `files` and `controls`. */
export const connectDesktopShell = async () => {
  const {sampleRateHz, ...soundCardFunctions} = await createSoundCard();
  const socket = new WebSocket(getShellSocketUrl('control', {sampleRateHz}));
  socket.addEventListener('close', () => {
    soundCardFunctions.closeStream();
    pageStatus.setValues({isDisconnected: true});
  });
  await new Promise(resolve => socket.addEventListener('open', resolve));

  const emitter = createModuleEmitter();
  const rpc = createSocketRpc(socket, {
    ...soundCardFunctions,
    emitEvent: emitter.emit,
  });
  const {shellFunctionNames, fileFunctionNames, controlNames, ...paths} =
    await rpc.getManifest();
  const createProxies = names =>
    Object.fromEntries(
      names.map(name => [name, (...args) => rpc.callFunction(name, args)]),
    );
  const remoteShell = createProxies(shellFunctionNames);

  const shell = {
    ...remoteShell,
    addListener: emitter.addListener,
    probeFile: async uri => remoteShell.probeFile(await getServerUri(uri)),
    decodeFile: async (jobId, uri) =>
      remoteShell.decodeFile(jobId, await getServerUri(uri)),
  };

  return {
    shell,
    files: {...paths, ...createProxies(fileFunctionNames)},
    controls: createProxies(controlNames),
  };
};
