import { copyFileSync, existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { prepareBundle } from './bundle';

const workspaceDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.join(workspaceDirectory, 'dist');
const settingsFile = path.join(workspaceDirectory, '.env');

async function buildFunctions(): Promise<void> {
  rmSync(outputDirectory, { recursive: true, force: true });
  await build(await prepareBundle(path.join(workspaceDirectory, 'src/index.ts'), outputDirectory));
  if (existsSync(settingsFile)) copyFileSync(settingsFile, path.join(outputDirectory, '.env'));
}

void buildFunctions();
