export async function readOriginal(
  uri: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function writeOriginal(bytes: Uint8Array<ArrayBuffer>): string {
  return URL.createObjectURL(new Blob([bytes]));
}

export function discardOriginal(uri: string): void {
  URL.revokeObjectURL(uri);
}
