import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {viteConfig} from './viteConfig';

/** Bundles the browser app and serves it, so that a fresh page loads quickly. */
export async function serveBuiltApp(apiUrl: string) {
  // As an ES module, or tsx would rewrite the helpers that Vite puts in the page.
  const {build, mergeConfig, preview} = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'stridekin-'));
  const config = mergeConfig(viteConfig(apiUrl, 0), {
    // A closed tab makes the proxy complain of its broken socket.
    logLevel: 'silent',
    build: {outDir, minify: false, reportCompressedSize: false},
  });
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async close() {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
}
