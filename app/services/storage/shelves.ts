import type {Session} from '../../../contract';
import {deviceStorage, type Shelves} from './deviceStorage';

// A shelf is the id under which a device keeps one person's records and photos.
// It follows the address: an account that is deleted on another device, or lost
// with its server's data, comes back with a new id, and finds exist only here.

async function readShelves(): Promise<Shelves> {
  return (await deviceStorage.shelves.read()) ?? {};
}

export async function shelfOf(accountId: string): Promise<string> {
  return (await readShelves())[accountId]?.shelfId ?? accountId;
}

export async function claimShelf({id, email}: Session['user']): Promise<void> {
  const shelves = await readShelves();
  const earlierId =
    Object.keys(shelves).find(key => shelves[key].email === email) ?? id;
  const shelfId = shelves[earlierId]?.shelfId ?? id;
  delete shelves[earlierId];
  await deviceStorage.shelves.write({...shelves, [id]: {email, shelfId}});
}

export async function releaseShelf(accountId: string): Promise<void> {
  const shelves = await readShelves();
  delete shelves[accountId];
  await deviceStorage.shelves.write(shelves);
}
