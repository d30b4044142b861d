export default () => globalThis.stopDevServer();
