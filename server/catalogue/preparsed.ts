// Parsing the profiles would be most of a cold command, so the build does it.
// A file is known by its bytes, so one that was edited since is parsed anew.
// The long texts stay on disk until a profile needs them.
import {hash} from 'node:crypto';
import fs from 'node:fs';
import writeFileAtomic from 'write-file-atomic';
import {packagePath} from '../packageRoot';
import type {Position} from './CatalogueError';
import {
  type Entry,
  parseProfileFile,
  positionOf,
  type ProfileFile,
  type Translated,
} from './entries';
import {
  digestOf,
  profileFilesIn,
  readBytes,
  readText,
  SHIPPED_FOLDER,
} from './files';

const FACTS = packagePath('dist', 'profiles.json');
const TEXTS = packagePath('dist', 'profiles-texts.jsonl');

type Texts = Pick<
  Entry,
  'behaviour' | 'dangerNote' | 'adultDangerNote' | 'mark'
>;
type Facts = Omit<ProfileFile[string], keyof Texts> & {
  /** The offset and length of the entry's line among the texts. */
  textsAt?: [number, number];
};

interface StoredFile {
  digest: string;
  entries: Record<string, Facts>;
}

export interface ParsedFile {
  /** Of the text, whatever its line endings. */
  digest: string;
  entries: [string, Entry][];
}

function keyOf(folder: string, file: string): string {
  return hash('sha1', readBytes(folder, file), 'base64');
}

export function writePreparsed(): void {
  const stored: Record<string, StoredFile> = {};
  const lines: string[] = [];
  let offset = 0;
  for (const file of profileFilesIn(SHIPPED_FOLDER)) {
    const text = readText(SHIPPED_FOLDER, file);
    const entries: Record<string, Facts> = {};
    for (const [taxon, entry] of Object.entries(parseProfileFile(file, text))) {
      const {behaviour, dangerNote, adultDangerNote, mark, ...facts} = entry;
      const texts: Texts = {behaviour, dangerNote, adultDangerNote, mark};
      entries[taxon] = facts;
      if (Object.values(texts).some(Boolean)) {
        const line = `${JSON.stringify(texts)}\n`;
        entries[taxon].textsAt = [offset, Buffer.byteLength(line)];
        lines.push(line);
        offset += Buffer.byteLength(line);
      }
    }
    stored[keyOf(SHIPPED_FOLDER, file)] = {digest: digestOf(text), entries};
  }
  // Replaced, not overwritten: a running server goes on reading its own texts.
  writeFileAtomic.sync(TEXTS, lines.join(''));
  writeFileAtomic.sync(FACTS, JSON.stringify(stored));
}

interface Source {
  folder: string;
  file: string;
  textsDescriptor: number;
}

class PreparsedEntry implements Entry {
  private readonly textsAt: Facts['textsAt'];
  private lastRead?: WeakRef<Texts>;

  constructor(
    private readonly source: Source,
    private readonly taxon: string,
    {textsAt, ...facts}: Facts,
  ) {
    Object.assign(this, facts);
    this.textsAt = textsAt;
  }

  get behaviour(): Translated | undefined {
    return this.texts()?.behaviour;
  }

  get dangerNote(): Translated | undefined {
    return this.texts()?.dangerNote;
  }

  get adultDangerNote(): Translated | undefined {
    return this.texts()?.adultDangerNote;
  }

  get mark(): Translated | undefined {
    return this.texts()?.mark;
  }

  locate(): Position {
    const {folder, file} = this.source;
    return positionOf(this.taxon, file, readText(folder, file));
  }

  private texts(): Texts | undefined {
    let texts = this.lastRead?.deref();
    if (!texts && this.textsAt) {
      const [position, length] = this.textsAt;
      const line = Buffer.allocUnsafe(length);
      fs.readSync(this.source.textsDescriptor, line, {position, length});
      texts = JSON.parse(line.toString()) as Texts;
      this.lastRead = new WeakRef(texts);
    }
    return texts;
  }
}

/** Answers undefined for a file that the build has not seen. */
export function loadPreparsed(
  folder: string,
): (file: string) => ParsedFile | undefined {
  const stored: Partial<Record<string, StoredFile>> = JSON.parse(
    fs.readFileSync(FACTS, 'utf8'),
  );
  let textsDescriptor: number | undefined;
  return file => {
    const found = stored[keyOf(folder, file)];
    if (!found) {
      return undefined;
    }
    textsDescriptor ??= fs.openSync(TEXTS, 'r');
    const source = {folder, file, textsDescriptor};
    return {
      digest: found.digest,
      entries: Object.entries(found.entries).map(([taxon, facts]) => [
        taxon,
        new PreparsedEntry(source, taxon, facts),
      ]),
    };
  };
}
