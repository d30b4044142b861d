import {findChromium} from './chromium';
import {startDevServer} from './devServer';

export default async () => {
  try {
    findChromium();
  } catch (error) {
    // Jest would bury the message in a stack trace.
    console.error(`\n${error.message}`);
    process.exit(1);
  }
  const server = await startDevServer();
  process.env.EMBERLARK_URL = server.url;
  process.env.EMBERLARK_DATA_DIR = server.dataDirectory;
  globalThis.stopDevServer = server.stop;
};
