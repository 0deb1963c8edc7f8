import {z} from 'zod';
import {type Change, type Kind, RECORD_SCHEMAS} from '../../rules/ledger';
import {newId} from '../device/ids';
import {keyValue} from '../device/keyValue';
import {decode, encode} from './format';

/** Keys with their new values, where null deletes one. */
const writesSchema = z.record(z.string(), z.string().nullable());
type Writes = z.infer<typeof writesSchema>;

// A large collection is checked in batches, between which the screen can draw.
const DECODE_BATCH = 250;

export interface ReadResult {
  /** Every kind that was asked for, also where it has no records. */
  records: Change;
  /** How many records could not be read. They stay in storage, untouched. */
  unreadable: number;
}

/**
 * One account's records, a key each, so that a save writes as little with ten
 * thousand finds as with ten. Calls must not overlap.
 *
 * Writing several keys is not atomic on every platform, so a change first goes
 * whole into one journal key. From then on it counts as saved, and whatever
 * part a crash or a full disk left unwritten is taken from the journal.
 */
export class AccountStorage {
  private readonly prefix: string;
  private readonly journalKey: string;
  private readonly revisionKey: string;
  private unapplied: Writes = {};
  private revision: string | null = null;
  private unreadableValues = new Map<string, string>();

  constructor(shelfId: string) {
    this.prefix = `account/${shelfId}/`;
    this.journalKey = `${this.prefix}journal`;
    this.revisionKey = `${this.prefix}revision`;
  }

  /** Call before `read`, and again when it has changed elsewhere. */
  async open(): Promise<void> {
    const [journal, revision] = await keyValue.getMany([
      this.journalKey,
      this.revisionKey,
    ]);
    this.revision = revision;
    this.unapplied = decode(journal, writesSchema) ?? {};
  }

  /** A browser can have the same account open in a second tab. */
  async hasChangedElsewhere(): Promise<boolean> {
    const [revision] = await keyValue.getMany([this.revisionKey]);
    return revision !== this.revision;
  }

  async read(kinds: Kind[]): Promise<ReadResult> {
    const prefixes = kinds.map(kind => `${this.prefix}${kind}/`);
    const texts = new Map(await keyValue.entriesUnder(prefixes));
    for (const [key, text] of Object.entries(this.unapplied)) {
      if (text === null) {
        texts.delete(key);
      } else if (prefixes.some(prefix => key.startsWith(prefix))) {
        texts.set(key, text);
      }
    }

    const records = Object.fromEntries(
      kinds.map(kind => [kind, {} as Record<string, unknown>]),
    );
    let decoded = 0;
    let unreadable = 0;
    for (const [key, text] of texts) {
      const [kind, ...id] = key.slice(this.prefix.length).split('/');
      const record = decode(text, RECORD_SCHEMAS[kind as Kind]);
      if (record) {
        records[kind][id.join('/')] = record;
      } else {
        unreadable += 1;
        this.unreadableValues.set(key, text ?? '');
      }
      if (++decoded % DECODE_BATCH === 0) {
        await new Promise(resolve => setTimeout(resolve));
      }
    }
    return {records, unreadable};
  }

  /** Once this resolves the change is saved. Follow it with `applyJournal`. */
  async write(change: Change): Promise<void> {
    const writes = this.writesOf(change);
    if (Object.keys(writes).length === 0) {
      return;
    }
    const journal = {...this.unapplied, ...writes};
    const revision = newId();
    await keyValue.setMany([
      [this.journalKey, encode(journal)],
      [this.revisionKey, revision],
    ]);
    this.revision = revision;
    this.unapplied = journal;
    Object.keys(writes).forEach(key => this.unreadableValues.delete(key));
  }

  /**
   * For a deletion that a full disk keeps out of the journal. Its records go at
   * once, which takes no room, and the next write carries the rest along.
   */
  async writeWithoutRoom(change: Change): Promise<void> {
    const writes = this.writesOf(change);
    const gone = Object.keys(writes).filter(key => writes[key] === null);
    await keyValue.removeMany([...gone, this.revisionKey]);
    this.revision = null;
    this.unapplied = {...this.unapplied, ...writes};
  }

  /** If this fails, the next write carries the journal along. */
  async applyJournal(): Promise<void> {
    const writes = Object.entries(this.unapplied);
    // Another tab that has written since has carried it along, and gone further.
    if (writes.length === 0 || (await this.hasChangedElsewhere())) {
      return;
    }
    const puts = writes.filter(
      (write): write is [string, string] => write[1] !== null,
    );
    const removals = writes.filter(([, value]) => !value).map(([key]) => key);
    await keyValue.setMany(puts);
    await keyValue.removeMany(removals);
    await keyValue.removeMany([this.journalKey]);
    this.unapplied = {};
  }

  async erase(): Promise<void> {
    const keys = await keyValue.keys();
    await keyValue.removeMany(keys.filter(key => key.startsWith(this.prefix)));
  }

  private writesOf(change: Change): Writes {
    const writes: Writes = {};
    for (const [kind, records] of Object.entries(change)) {
      for (const [id, record] of Object.entries(records)) {
        const key = `${this.prefix}${kind}/${id}`;
        writes[key] = record && encode(record);
        const damaged = this.unreadableValues.get(key);
        if (damaged) {
          writes[`${this.prefix}setAside/${kind}/${id}/${newId()}`] = damaged;
        }
      }
    }
    return writes;
  }
}
