/** WebAssembly holds libheif to the same. */
export const MAX_GIGABYTES = 2;
export const MAX_SECONDS = 120;

export type Outcome = {jpeg: Uint8Array} | {refusal: string};
