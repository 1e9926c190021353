import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

/** Writes the service worker that keeps every file of the build in `folder`. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This replaces a default that would leave out the libraries' images, under assets/node_modules.
    globIgnores: ['sw.js', '404.html'],
    maximumFileSizeToCacheInBytes: 5_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const hashes = manifestEntries.map(({ url }) => [
    url,
    createHash('sha256')
      .update(readFileSync(`${folder}/${url}`))
      .digest('base64'),
  ]);
  await build({
    entryPoints: [require.resolve('./serviceWorker.js')],
    outfile: `${folder}/sw.js`,
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { 'self.FILE_HASHES': JSON.stringify(hashes) },
  });
}
