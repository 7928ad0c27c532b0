import { preview } from 'vite';

import { PREVIEW_BUILD_DIRECTORY } from '../../dev/stack/paths';

export interface PreviewServer {
  url: string;
  stop: () => Promise<void>;
}

/** Serves the exported phone preview on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: { outDir: PREVIEW_BUILD_DIRECTORY },
    preview: { host: 'localhost', port: 0 },
  });
  return { url: new URL(server.resolvedUrls?.local[0] ?? '').origin, stop: () => server.close() };
}
