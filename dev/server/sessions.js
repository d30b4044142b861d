import {SAMPLE_RATES_HZ} from '../../src/domain/route';
import {createSession} from './session';

/** Keeps at most one session for each profile directory. */
export const createSessionRegistry = () => {
  const sessions = new Map();

  const attachControlSocket = (socket, directory, sampleRateHz) => {
    if (sessions.has(directory) || !SAMPLE_RATES_HZ.includes(sampleRateHz)) {
      socket.close();
      return;
    }
    const session = createSession({socket, directory, sampleRateHz});
    sessions.set(directory, session);
    session.closed.then(() => sessions.delete(directory));
  };

  const attachAudioSocket = (socket, directory) => {
    if (sessions.has(directory)) {
      sessions.get(directory).attachAudioSocket(socket);
    } else {
      socket.close();
    }
  };

  return {
    attachControlSocket,
    attachAudioSocket,
    closeSession: directory => sessions.get(directory)?.close(),
    closeAll: () =>
      Promise.all([...sessions.values()].map(session => session.close())),
  };
};
