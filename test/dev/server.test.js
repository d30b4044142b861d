import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import path from 'node:path';
import {text} from 'node:stream/consumers';
import {fileURLToPath, pathToFileURL} from 'node:url';
import noop from 'lodash/noop';
import {WebSocket} from 'ws';
import {createSocketRpc} from '../../dev/rpc';
import {startFrontServer} from '../../dev/server/frontServer';
import {createSuiteDirectory} from '../support/temporaryDirectories';

const directory = createSuiteDirectory();
const dataDirectory = path.join(directory, 'data');
const outsidePath = path.join(directory, 'outside.wav');
let server;

beforeEach(async () => {
  writeFileSync(outsidePath, 'private');
  server = await startFrontServer({port: 0, dataDirectory});
});

afterEach(() => server.close());

const sendRequest = async (target, {body, ...options} = {}) => {
  const [response] = await once(
    request(server.url, {path: target, agent: false, ...options}).end(body),
    'response',
  );
  return {status: response.statusCode, body: await text(response)};
};

const openSocket = async (target, options) => {
  const socket = new WebSocket(server.url + target, options);
  await once(socket, 'open');
  return socket;
};

const openSession = async ({profileId = randomUUID(), ...options} = {}) => {
  const socket = await openSocket(
    `/shell/control?profileId=${profileId}&sampleRateHz=48000`,
    options,
  );
  const rpc = createSocketRpc(socket, {
    emitEvent: noop,
    openStream: noop,
    closeStream: noop,
    getStreamStatus: noop,
  });
  const {documentsPath} = await rpc.getManifest();
  return {
    socket,
    profileId,
    documentsPath,
    call: (name, ...args) => rpc.callFunction(name, args),
  };
};

const openStream = async session => {
  await session.call('start', {bufferFrames: 128, isInputEnabled: true});
  return openSocket(`/shell/audio?profileId=${session.profileId}`);
};

describe('origins and hosts', () => {
  const FOREIGN_HEADERS = [
    {host: 'other.invalid'},
    {origin: 'http://other.invalid'},
    {origin: 'http://127.0.0.1:1'},
    {origin: 'null'},
    {'sec-fetch-site': 'cross-site'},
  ];

  test.each(FOREIGN_HEADERS)('a request with %j is refused', async headers => {
    expect((await sendRequest('/', {headers})).status).toBe(403);
  });

  test.each(FOREIGN_HEADERS)(
    'a WebSocket with %j is refused',
    async headers => {
      await expect(openSession({headers})).rejects.toThrow('403');
    },
  );

  test('a link from another site opens the page', async () => {
    const headers = {
      'sec-fetch-site': 'cross-site',
      'sec-fetch-dest': 'document',
    };
    expect((await sendRequest('/', {headers})).body).toContain(
      '<title>Emberlark</title>',
    );
  });

  test('a busy port is reported with the way to change it', async () => {
    const port = Number(new URL(server.url).port);
    await expect(startFrontServer({port, dataDirectory})).rejects.toThrow(
      /is in use.*PORT=/,
    );
  });
});

describe('paths', () => {
  test.each([
    ['deleteFile', [outsidePath]],
    ['listFileNames', [directory]],
    ['createDirectory', [path.join(directory, 'new')]],
    ['probeFile', [pathToFileURL(outsidePath).href]],
    ['decodeFile', [1, pathToFileURL(outsidePath).href]],
    ['encodeM4a', [1, outsidePath, 48000]],
    ['sendCommand', ['importFile', [1, 48000, 1], [outsidePath]]],
    ['sendCommand', ['repairTake', [1], ['../outside.wav']]],
  ])('%s refuses a path outside the profile', async (name, args) => {
    const session = await openSession();
    await expect(session.call(name, ...args)).rejects.toMatchObject({
      code: 'pathRefused',
    });
    expect(readFileSync(outsidePath, 'utf8')).toBe('private');
  });

  test('a path that leaves the profile through ".." is refused', async () => {
    const {call, documentsPath} = await openSession();
    await expect(
      call('deleteFile', `${documentsPath}/../../../../outside.wav`),
    ).rejects.toMatchObject({code: 'pathRefused'});
    expect(existsSync(outsidePath)).toBe(true);
  });

  test("one profile cannot reach another's files", async () => {
    const [first, second] = [await openSession(), await openSession()];
    await expect(
      first.call('listFileNames', second.documentsPath),
    ).rejects.toMatchObject({code: 'pathRefused'});
  });

  test.each([
    ['outside the profile', randomUUID()],
    ['through the profile ID', '../..'],
  ])('a download %s is refused', async (description, profileId) => {
    const query = new URLSearchParams({profileId, path: outsidePath});
    expect((await sendRequest(`/shell/download?${query}`)).status).toBe(403);
  });

  test('an upload can be downloaded again', async () => {
    const profileId = randomUUID();
    const upload = await sendRequest(`/shell/upload?profileId=${profileId}`, {
      method: 'POST',
      body: 'song',
    });
    const query = new URLSearchParams({
      profileId,
      path: fileURLToPath(upload.body),
    });
    expect((await sendRequest(`/shell/download?${query}`)).body).toBe('song');
  });
});

describe('sessions', () => {
  test('a reload starts a new core over the same files', async () => {
    const first = await openSession();
    await openStream(first);
    writeFileSync(path.join(first.documentsPath, 'take.wav'), '');

    const second = await openSession({profileId: first.profileId});

    expect(await second.call('getRoute')).toBeNull();
    expect(await second.call('listFileNames', second.documentsPath)).toEqual([
      'take.wav',
    ]);
  });

  test('a malformed control message ends only its own session', async () => {
    const [first, second] = [await openSession(), await openSession()];
    first.socket.send('not JSON');
    await once(first.socket, 'close');
    expect(await second.call('listMidiDevices')).toEqual([]);
  });

  test('a malformed audio block closes only the audio socket', async () => {
    const session = await openSession();
    const audioSocket = await openStream(session);
    audioSocket.send(Buffer.alloc(3));
    await once(audioSocket, 'close');
    expect(await session.call('listMidiDevices')).toEqual([]);
  });
});
