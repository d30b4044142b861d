import {once} from 'node:events';
import {createServer} from 'node:http';
import path from 'node:path';
import {createProxyServer} from 'httpxy';
import serveStatic from 'serve-static';
import {WebSocketServer} from 'ws';
import {getProfileDirectory, isTrustedRequest} from './guards';
import {createSessionRegistry} from './sessions';
import {receiveUpload, sendDownload} from './transfers';

const RESPONSE_HEADERS = new Map([
  // expo-sqlite needs a cross-origin isolated page.
  ['Cross-Origin-Opener-Policy', 'same-origin'],
  ['Cross-Origin-Embedder-Policy', 'require-corp'],
  [
    'Content-Security-Policy',
    "default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'; frame-ancestors 'none'",
  ],
]);

const ERROR_STATUS_CODES = {pathRefused: 403, ENOENT: 404};

const parseUrl = request =>
  new URL(request.url, `http://${request.headers.host}`);

/**
 * Serves the page, the shell's sockets and file transfers on loopback, and proxies the rest to Metro
 * once `getMetroUrl()` resolves.
 */
export const startFrontServer = async ({port, dataDirectory, getMetroUrl}) => {
  const sessions = createSessionRegistry();
  const proxy = createProxyServer();
  const socketServer = new WebSocketServer({noServer: true});
  const servePublicFile = serveStatic(path.join(__dirname, '../public'));
  const getDirectory = url =>
    getProfileDirectory(dataDirectory, url.searchParams.get('profileId'));

  const routeRequest = async (request, response) => {
    const url = parseUrl(request);
    if (url.pathname === '/shell/upload' && request.method === 'POST') {
      await receiveUpload(request, response, getDirectory(url));
    } else if (url.pathname === '/shell/download') {
      await sendDownload(
        response,
        getDirectory(url),
        url.searchParams.get('path') ?? '',
      );
    } else {
      await proxy.web(request, response, {target: await getMetroUrl()});
    }
  };

  const routeUpgrade = async (request, connection, head) => {
    const url = parseUrl(request);
    const acceptSocket = () =>
      new Promise(resolve =>
        socketServer.handleUpgrade(request, connection, head, socket =>
          resolve(socket.on('error', () => socket.terminate())),
        ),
      );
    if (url.pathname === '/shell/control') {
      const directory = getDirectory(url);
      // After a reload, the previous core must release its files before the next one starts.
      await sessions.closeSession(directory);
      sessions.attachControlSocket(
        await acceptSocket(),
        directory,
        Number(url.searchParams.get('sampleRateHz')),
      );
    } else if (url.pathname === '/shell/audio') {
      const directory = getDirectory(url);
      sessions.attachAudioSocket(await acceptSocket(), directory);
    } else {
      await proxy.ws(request, connection, {target: await getMetroUrl()}, head);
    }
  };

  const server = createServer((request, response) => {
    if (!isTrustedRequest(request)) {
      response
        .writeHead(403)
        .end('Requests from other hosts and origins are refused.');
      return;
    }
    response.setHeaders(RESPONSE_HEADERS);
    servePublicFile(request, response, () =>
      routeRequest(request, response).catch(error => {
        response.statusCode = ERROR_STATUS_CODES[error.code] ?? 500;
        response.end(error.message);
      }),
    );
  });

  server.on('upgrade', (request, connection, head) => {
    connection.on('error', () => connection.destroy());
    if (isTrustedRequest(request)) {
      routeUpgrade(request, connection, head).catch(() => connection.destroy());
    } else {
      connection.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }
  });

  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    throw error.code === 'EADDRINUSE'
      ? new Error(
          `Port ${port} is in use. Choose another, for example: PORT=${port + 1} npm run dev`,
        )
      : error;
  }
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => {
      server.close().closeAllConnections();
      return sessions.closeAll();
    },
  };
};
