import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../backend/environment';

export function getOutputDirectory(workspace: 'functions' | 'mobile'): string {
  const directory = path.join(ROOT_DIRECTORY, workspace, 'dist');
  if (!existsSync(directory))
    throw new Error(`${workspace}/dist is missing. Run \`npm run build\`.`);
  return directory;
}
