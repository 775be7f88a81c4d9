// For tests that import none of the server's modules themselves. Those take seconds to load in Jest.
export const { startRealServer } = await global.importOnce(
  new URL('./realServer.js', import.meta.url),
);
