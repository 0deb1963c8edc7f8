import path from 'node:path';

// This file and the bundles in dist/ both lie one folder below the root.
const PACKAGE_ROOT = path.resolve(__dirname, '..');

export function packagePath(...segments: string[]): string {
  return path.join(PACKAGE_ROOT, ...segments);
}
