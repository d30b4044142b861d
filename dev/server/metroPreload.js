// Preloaded into Expo's CLI, which runs without our ES module transform.
const lanNetwork = require('lan-network');

// Even offline, the CLI probes a public address to find this computer's route.
['lanNetwork', 'lanNetworkSync'].forEach(name => {
  lanNetwork[name] = lanNetwork[name].bind(null, {noProbe: true, noDhcp: true});
});

// The IPC channel closes however the dev server ends, SIGKILL included.
process.on('disconnect', () => process.exit());
