import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {PROJECT_ROOT} from '../../support/runProgram';
import {createTemporaryDirectory} from '../../support/temporaryDirectories';

/** Runs `npm run dev`'s server on a free port with a temporary data directory. */
export const startDevServer = async () => {
  const dataDirectory = createTemporaryDirectory();
  const server = spawn(
    process.execPath,
    ['-r', 'sucrase/register/js', 'dev/server/index.js'],
    {
      cwd: PROJECT_ROOT,
      // CI turns off Metro's watcher, so that an edit does not reload a page under test.
      env: {
        ...process.env,
        CI: '1',
        NODE_ENV: 'development',
        PORT: '0',
        EMBERLARK_DATA_DIR: dataDirectory,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(server, 'exit');
  process.once('exit', () => server.kill());

  const url = await new Promise((resolve, reject) => {
    let output = '';
    server.stdout.on('data', text => {
      output += text;
      const match = output.match(/running at (\S+)\n/);
      if (match) {
        resolve(match[1]);
      }
    });
    exited.then(() =>
      reject(new Error(`The dev server did not start.\n${output}`)),
    );
  });

  const stop = async () => {
    server.kill();
    await exited;
    await rm(dataDirectory, {recursive: true});
  };

  return {url, dataDirectory, stop};
};
