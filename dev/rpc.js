import {createBirpc} from 'birpc';
import {createCodedError} from '../src/utils/errors';

// JSON has no errors and no NaN or Infinity, all of which cross a phone's native bridge.
const encodeValue = (key, value) => {
  if (value instanceof Error) {
    return {$error: [value.code, value.message]};
  }
  return typeof value === 'number' && !Number.isFinite(value)
    ? {$number: String(value)}
    : value;
};

const decodeValue = (key, value) => {
  if (value?.$error) {
    return createCodedError(...value.$error);
  }
  return value?.$number ? Number(value.$number) : value;
};

/** Serves `functions` over an open WebSocket and returns a proxy for those of the other end. */
export const createSocketRpc = (socket, functions) => {
  const rpc = createBirpc(functions, {
    post: data => socket.send(data),
    on: listener =>
      socket.addEventListener('message', ({data}) =>
        listener(data).catch(() => socket.close()),
      ),
    serialize: message => JSON.stringify(message, encodeValue),
    deserialize: text => JSON.parse(text, decodeValue),
    // Imports and exports take as long as their files need.
    timeout: -1,
  });
  socket.addEventListener('close', () => rpc.$close());
  return rpc;
};
