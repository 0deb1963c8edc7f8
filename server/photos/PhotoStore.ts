/** Where the bytes of photos lie, by id. */
export interface PhotoStore {
  /** Resolves once the photo would survive a power cut. Whole or absent. */
  put(id: string, jpeg: Buffer): Promise<void>;
  get(id: string): Promise<Buffer | undefined>;
  sizeOf(id: string): Promise<number | undefined>;
  /** Also removes what an interrupted `put` left. Absent is no error. */
  remove(id: string): Promise<void>;
}
