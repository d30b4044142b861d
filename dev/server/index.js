import {mkdirSync} from 'node:fs';
import path from 'node:path';
import once from 'lodash/once';
import {loadAddon} from '../addon';
import {startFrontServer} from './frontServer';
import {buildBundle, startMetro} from './metro';

const DEFAULT_PORT = 8420;
const DEFAULT_DATA_DIRECTORY = path.join(__dirname, '../../.dev-data');

const exitWithMessage = message => {
  console.error(message);
  process.exit(1);
};

const getPort = () => {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 0 || port > 65535) {
    throw new Error(
      `PORT must be a number from 0 to 65535, not "${process.env.PORT}".`,
    );
  }
  return port;
};

const runDevServer = async () => {
  const dataDirectory = path.resolve(
    process.env.EMBERLARK_DATA_DIR || DEFAULT_DATA_DIRECTORY,
  );
  const getMetroUrl = once(() =>
    startMetro((code, signal) =>
      exitWithMessage(`Metro stopped (${signal ?? `exit code ${code}`}).`),
    ),
  );
  const server = await startFrontServer({
    port: getPort(),
    dataDirectory,
    getMetroUrl,
  });
  ['SIGINT', 'SIGTERM'].forEach(signal =>
    process.once(signal, () => server.close().finally(() => process.exit())),
  );

  loadAddon();

  // The core resolves a relative path against the working directory.
  const workingDirectory = path.join(dataDirectory, 'scratch');
  mkdirSync(workingDirectory, {recursive: true});
  process.chdir(workingDirectory);

  console.log('Bundling the app. The first run takes a minute or two.');
  await buildBundle(await getMetroUrl());
  console.log(`\nEmberlark is running at ${server.url}\nPress Ctrl-C to stop.`);
};

runDevServer().catch(error => exitWithMessage(error.message));
