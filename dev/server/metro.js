import {fork} from 'node:child_process';
import {once} from 'node:events';
import {get} from 'node:http';
import {createServer} from 'node:net';
import path from 'node:path';
import {createInterface} from 'node:readline';
import throttle from 'lodash/throttle';

const PROGRESS_INTERVAL_MS = 4000;

// Must match the script in dev/public/index.html, so that the page gets the prebuilt bundle.
const BUNDLE_PATH =
  '/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true';

const findFreePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Starts Metro on loopback and returns its URL. It ends with this process. */
export const startMetro = async onExit => {
  const port = await findFreePort();
  const child = fork(
    require.resolve('expo/bin/cli'),
    ['start', '--localhost', '--port', String(port)],
    {
      cwd: path.join(__dirname, '../..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Expo mistakes CMake's compiler_depend.ts timestamp files in build/ for TypeScript.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      execArgv: [
        '--dns-result-order=ipv4first',
        '-r',
        require.resolve('./metroPreload'),
      ],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      // Its own process group, so that Ctrl-C reaches only the dev server.
      detached: true,
    },
  );
  child.on('exit', onExit);

  return new Promise(resolve => {
    createInterface(child.stdout).on('line', line => {
      // Metro's own address is not shown, because it does not serve the page.
      if (line.includes(`localhost:${port}`)) {
        resolve(`http://127.0.0.1:${port}`);
      } else if (line.trim()) {
        console.log(line);
      }
    });
  });
};

/** Builds the page's bundle, printing the progress. Metro prints any compile error. */
export const buildBundle = async metroUrl => {
  const printProgress = throttle(
    moduleCount => console.log(`  ${moduleCount} modules`),
    PROGRESS_INTERVAL_MS,
    {leading: false},
  );
  const [response] = await once(
    get(metroUrl + BUNDLE_PATH, {headers: {accept: 'multipart/mixed'}}),
    'response',
  );
  for await (const line of createInterface(response)) {
    if (line.startsWith('{"done":')) {
      printProgress(JSON.parse(line).done);
    }
  }
  printProgress.cancel();
};
