import {hash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {packagePath} from '../packageRoot';
import {CatalogueError} from './CatalogueError';

export const SHIPPED_FOLDER = packagePath('server', 'catalogue', 'data');

export function readBytes(folder: string, file: string): Buffer {
  return fs.readFileSync(path.join(folder, file));
}

export function digestOf(text: string): string {
  return hash('sha1', text);
}

/** The same text whatever line endings or byte-order mark an editor chose. */
export function readText(folder: string, file: string): string {
  const bytes = readBytes(folder, file);
  const text = new TextDecoder().decode(bytes).replaceAll('\r\n', '\n');
  const undecodable = text.indexOf('\uFFFD');
  if (undecodable >= 0) {
    const line = text.slice(0, undecodable).split('\n').length;
    throw new CatalogueError({file, line}, 'save this file as UTF-8');
  }
  return text;
}

export function profileFilesIn(folder: string): string[] {
  return fs
    .readdirSync(path.join(folder, 'profiles'), {
      recursive: true,
      encoding: 'utf8',
    })
    .filter(file => /\.ya?ml$/.test(file))
    .sort()
    .map(file => path.join('profiles', file));
}
