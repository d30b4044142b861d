import {rmSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {createSocketRpc} from '../rpc';
import {createDesktopShell} from '../shell';
import {assertCommandStringInside, assertPathInside} from './guards';
import {createRemoteSoundCard} from './remoteSoundCard';
import {getUploadDirectory} from './transfers';

/** function name → a check of its arguments that throws for a path outside `directory`. */
const createPathChecks = directory => {
  const checkPath = filePath => assertPathInside(directory, filePath);
  return {
    sendCommand: (name, numbers, strings) =>
      strings.forEach(text => assertCommandStringInside(directory, text)),
    probeFile: uri => checkPath(fileURLToPath(uri)),
    decodeFile: (jobId, uri) => checkPath(fileURLToPath(uri)),
    encodeM4a: (jobId, filePath) => checkPath(filePath),
    listFileNames: checkPath,
    createDirectory: checkPath,
    deleteFile: checkPath,
  };
};

/** One run of the app: a new core that lives as long as the page's control `socket`. */
export const createSession = ({socket, directory, sampleRateHz}) => {
  rmSync(getUploadDirectory(directory), {recursive: true, force: true});

  const pathChecks = createPathChecks(directory);
  const rpc = createSocketRpc(socket, {
    getManifest: () => ({
      documentsPath,
      cachePath,
      shellFunctionNames: Object.keys(shellFunctions),
      fileFunctionNames: Object.keys(fileFunctions),
      controlNames: Object.keys(desktop.controls),
    }),
    callFunction: (name, args) => {
      pathChecks[name]?.(...args);
      return functions[name](...args);
    },
  });

  const soundCard = createRemoteSoundCard(rpc, sampleRateHz);
  const desktop = createDesktopShell({directory, soundCard});
  const {addListener, ...shellFunctions} = desktop.shell;
  const {documentsPath, cachePath, ...fileFunctions} = desktop.files;
  const functions = {...shellFunctions, ...fileFunctions, ...desktop.controls};
  const subscription = addListener('*', (name, payload) =>
    rpc.emitEvent.asEvent(name, payload),
  );

  const closed = new Promise(resolve => {
    socket.on('close', () => {
      subscription.remove();
      resolve(desktop.close());
    });
  });

  const close = () => {
    socket.terminate();
    return closed;
  };

  return {attachAudioSocket: soundCard.attachSocket, close, closed};
};
