import {nanoid} from '@reduxjs/toolkit';

/** 21 characters that are safe in a URL or a file name. Unique, not secret. */
export function newId(): string {
  return nanoid();
}
