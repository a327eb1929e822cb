import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import manifest from '../package.json';

// A deploy uploads only the bundle's directory, so workspace packages are inlined.
const dependencies = Object.fromEntries(
  Object.entries(manifest.dependencies).filter(([name]) => !name.startsWith('@cortile/')),
);

/** Writes the bundle's package.json and returns its esbuild options. `entryFile` exports `functions`. */
export async function prepareBundle(
  entryFile: string,
  outputDirectory: string,
): Promise<BuildOptions> {
  const bundleManifest = {
    name: 'cortile-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(bundleManifest, null, 2),
  );
  return {
    // Firebase names a function after its top-level export.
    stdin: {
      contents: `module.exports = require('./${path.basename(entryFile)}').functions;`,
      resolveDir: path.dirname(entryFile),
    },
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    sourcemap: true,
  };
}
