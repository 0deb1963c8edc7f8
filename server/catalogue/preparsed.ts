// Parsing the profiles would be a quarter of a cold command, so the build does
// it. A file is known by its text, so one that was edited since is parsed anew.
import {hash} from 'node:crypto';
import fs from 'node:fs';
import {packagePath} from '../packageRoot';
import {parseProfileFile, type ProfileFile} from './entries';
import {profileFilesIn, readText, SHIPPED_FOLDER} from './files';

const PREPARSED = packagePath('dist', 'profiles.json');

export function writePreparsed(): void {
  const parsed = profileFilesIn(SHIPPED_FOLDER).map(file => {
    const text = readText(SHIPPED_FOLDER, file);
    return [hash('sha1', text), parseProfileFile(file, text)];
  });
  fs.writeFileSync(PREPARSED, JSON.stringify(Object.fromEntries(parsed)));
}

export function loadPreparsed(): (text: string) => ProfileFile | undefined {
  const parsed = JSON.parse(fs.readFileSync(PREPARSED, 'utf8'));
  return text => parsed[hash('sha1', text)];
}
