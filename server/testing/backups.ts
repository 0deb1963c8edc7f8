import {randomUUID} from 'node:crypto';
import {
  BACKUP_VERSION,
  type BackupRecord,
  type BackupStep,
} from '../../contract';
import type {ApiClient, Reply} from './ApiClient';

export const NOON = '2027-01-06T12:00:00.000Z';

export function savedFind(
  id: string,
  photoKey = id,
  speciesId = 'apis mellifera',
): BackupRecord {
  return {
    kind: 'observations',
    id,
    data: {
      id,
      speciesId,
      photoKey,
      takenAt: NOON,
      savedAt: NOON,
      confidence: 0.9,
      worstDangerLevel: 'caution',
      worstDangerReason: null,
    },
  };
}

/** A device's side of the protocol in docs/api.md. */
export class BackupDevice {
  id: string = randomUUID();
  after: string | null = null;
  step: string = randomUUID();

  constructor(
    public api: ApiClient,
    public token: string,
  ) {}

  /** Until a step is acknowledged, the next call repeats it. */
  async send(changes: Partial<BackupStep>): Promise<Reply> {
    const {id, after, step, token} = this;
    const reply = await this.api.call(`POST /backups/${id}/steps`, {
      token,
      json: {
        version: BACKUP_VERSION,
        after,
        step,
        put: [],
        remove: [],
        isComplete: true,
        ...changes,
      },
    });
    if (reply.status === 200) {
      this.after = step;
      this.step = randomUUID();
    }
    return reply;
  }

  page(id: string, query = ''): Promise<Reply> {
    const {token} = this;
    return this.api.call(`GET /backups/${id}/records?${query}`, {token});
  }

  async restore(id = this.id, cursor = 0): Promise<BackupRecord[]> {
    const {body} = await this.page(id, `cursor=${cursor}`);
    return body.isLast
      ? body.records
      : body.records.concat(await this.restore(id, body.cursor));
  }

  /** The same device, as a copy of its storage would be. */
  clone(): BackupDevice {
    const {id, after} = this;
    return Object.assign(new BackupDevice(this.api, this.token), {id, after});
  }
}
