// Stands in for expo-file-system, and throws where it does.

export const disk = {
  files: new Map<string, Uint8Array>(),
  documents: 'file:///container-1/Documents',
  isFull: false,
};

type Part = string | {uri: string};

class Entry {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = parts.map(p => (typeof p === 'string' ? p : p.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  protected mustExist(exists: boolean): void {
    if (!exists) {
      throw new Error(`${this.uri} does not exist`);
    }
  }
}

export class File extends Entry {
  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  create(): void {
    disk.files.set(this.uri, new Uint8Array());
  }

  write(bytes: Uint8Array): void {
    if (disk.isFull) {
      throw new Error('No space left on device');
    }
    disk.files.set(this.uri, bytes);
  }

  async bytes(): Promise<Uint8Array> {
    this.mustExist(this.exists);
    return new Uint8Array(disk.files.get(this.uri)!);
  }

  delete(): void {
    this.mustExist(this.exists);
    disk.files.delete(this.uri);
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return this.list().length > 0;
  }

  list(): File[] {
    return [...disk.files.keys()]
      .filter(uri => uri.startsWith(`${this.uri}/`))
      .map(uri => new File(uri));
  }

  delete(): void {
    this.mustExist(this.exists);
    this.list().forEach(file => file.delete());
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  get document(): Directory {
    return new Directory(disk.documents);
  },
};
