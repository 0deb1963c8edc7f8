import fs from 'node:fs';
import {Tokenizer} from '@huggingface/tokenizers';
import type {TextTower} from '../Model';

const PAD_TOKEN = 0;

export function openTokeniser(
  file: string,
  {contextLength, causal}: TextTower,
): (text: string) => number[] {
  const tokenizer = new Tokenizer(
    JSON.parse(fs.readFileSync(file, 'utf8')),
    {},
  );
  return text => {
    const {ids} = tokenizer.encode(text.toLowerCase());
    // Text that is too long keeps its end token.
    ids.splice(contextLength - 1, Math.max(0, ids.length - contextLength));
    const padding = causal ? 0 : contextLength - ids.length;
    return [...ids, ...new Array<number>(padding).fill(PAD_TOKEN)];
  };
}
