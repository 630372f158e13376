const VITE_CONFIG = { configFile: 'dev/vite.config.mts', logLevel: 'error' };

/** Calls `task` with the URL of a production build of the preview, and stops the server afterwards. */
export async function runWithPreviewServer(task) {
  const { build, preview } = await import('vite');
  await build(VITE_CONFIG);
  const server = await preview({ ...VITE_CONFIG, preview: { host: '127.0.0.1' } });
  try {
    await task(server.resolvedUrls.local[0]);
  } finally {
    await server.close();
  }
}
