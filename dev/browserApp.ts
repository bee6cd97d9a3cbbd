import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';

const HOST = '127.0.0.1';

export interface BrowserApp {
  url: string;
  stop(): Promise<void>;
}

interface BrowserAppOptions {
  apiUrl: string;
  /** If it is in use, the next free port is taken. */
  port: number;
}

/** Serves the app with hot reloading under /app/, and proxies every other path to `apiUrl`. */
export async function startBrowserApp({ apiUrl, port }: BrowserAppOptions): Promise<BrowserApp> {
  const vite = await createServer({
    configFile: fileURLToPath(new URL('../app/vite.config.mts', import.meta.url)),
    logLevel: 'warn',
    clearScreen: false,
    server: { host: HOST, port, proxy: { '^/(?!app/|$)': apiUrl } },
  });
  await vite.listen();
  const address = vite.httpServer?.address() as AddressInfo;
  return { url: `http://${HOST}:${address.port}${vite.config.base}`, stop: () => vite.close() };
}
