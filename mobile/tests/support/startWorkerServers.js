const { startDevServer } = require('./devServer');

module.exports = async ({ maxWorkers }) => {
  globalThis.workerServers = await Promise.all(Array.from({ length: maxWorkers }, startDevServer));
  process.env.WORKER_API_URLS = globalThis.workerServers.map(({ apiUrl }) => apiUrl).join(' ');
};
