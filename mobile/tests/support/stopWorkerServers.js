module.exports = () => Promise.all(globalThis.workerServers.map(({ stopServer }) => stopServer()));
