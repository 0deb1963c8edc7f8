/** Where something stands in the catalogue's files. */
export interface Position {
  file: string;
  line: number;
}

export class CatalogueError extends Error {
  constructor({file, line}: Position, cause: string) {
    super(`${file}:${line}: ${cause}`);
    this.name = 'CatalogueError';
  }
}
