import {z} from 'zod';
import {
  type Change,
  type Kind,
  type Ledger,
  RECORD_SCHEMAS,
} from '../../rules/ledger';
import {newId} from '../device/ids';
import {keyValue} from '../device/keyValue';
import {decode, encode} from './format';

/** Keys with their new values, where null deletes one. */
const writesSchema = z.record(z.string(), z.string().nullable());
type Writes = z.infer<typeof writesSchema>;

// Reading in batches lets the screen draw between them.
const READ_BATCH = 500;

export interface ReadResult {
  records: Partial<Ledger>;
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
  private keys: readonly string[] = [];
  private unreadableValues = new Map<string, string>();

  constructor(readonly accountId: string) {
    this.prefix = `account/${accountId}/`;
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
    this.keys = [
      ...new Set([...(await keyValue.keys()), ...Object.keys(this.unapplied)]),
    ];
  }

  /** A browser can have the same account open in a second tab. */
  async hasChangedElsewhere(): Promise<boolean> {
    const [revision] = await keyValue.getMany([this.revisionKey]);
    return revision !== this.revision;
  }

  async read(kinds: Kind[]): Promise<ReadResult> {
    const result: ReadResult = {records: {}, unreadable: 0};
    for (const kind of kinds) {
      const start = `${this.prefix}${kind}/`;
      const keys = this.keys.filter(
        key => key.startsWith(start) && this.unapplied[key] !== null,
      );
      const records: Record<string, unknown> = {};
      for (let from = 0; from < keys.length; from += READ_BATCH) {
        const batch = keys.slice(from, from + READ_BATCH);
        const stored = await keyValue.getMany(batch);
        batch.forEach((key, index) => {
          const text = this.unapplied[key] ?? stored[index];
          const record = decode(text, RECORD_SCHEMAS[kind]);
          if (record) {
            records[key.slice(start.length)] = record;
          } else {
            result.unreadable += 1;
            this.unreadableValues.set(key, text ?? '');
          }
        });
      }
      Object.assign(result.records, {[kind]: records});
    }
    return result;
  }

  /** Rejects only if nothing of the change was kept. */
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
    // The journal holds the change, and the next write applies it again.
    await this.applyJournal().catch(() => undefined);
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

  private async applyJournal(): Promise<void> {
    const writes = Object.entries(this.unapplied);
    const puts = writes.filter(
      (write): write is [string, string] => write[1] !== null,
    );
    const removals = writes.filter(([, value]) => !value).map(([key]) => key);
    await keyValue.setMany(puts);
    await keyValue.removeMany(removals);
    await keyValue.removeMany([this.journalKey]);
    this.unapplied = {};
  }
}
