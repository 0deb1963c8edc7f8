import {SECOND} from '../durations';
import type {Caller} from '../http/Caller';
import {FairRoom} from '../http/FairRoom';
import {busy} from '../http/HttpError';

/** One photo is read and decoded while the model works on the other. */
const AT_ONCE = 2;
const MAX_WAITING = 64;
/** Leaves time to answer before the app's 30 s are up, which costs it a try. */
const LONGEST_WAIT = 24 * SECOND;
const RETRY_AFTER_SECONDS = 5;

interface Waiter extends Caller {
  start(): void;
}

/** Gives turns to accounts in a round, and within each to its sessions. */
export class FairQueue {
  private readonly room = new FairRoom(MAX_WAITING);
  /** In the order of arrival. Whoever has had a turn goes to the back. */
  private waiting: Waiter[] = [];
  private running = 0;

  constructor(private readonly longestWait = LONGEST_WAIT) {}

  /** Rejects with a 429 when the turn would not come in time. */
  async run<Result>(
    caller: Caller,
    gone: AbortSignal,
    work: () => Promise<Result>,
  ): Promise<Result> {
    if (this.running < AT_ONCE) {
      this.running++;
    } else {
      await this.turnOf(caller, gone);
    }
    try {
      return await work();
    } finally {
      this.passTurnOn();
    }
  }

  private turnOf(caller: Caller, gone: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const leave = (): void => {
        clearTimeout(timer);
        gone.removeEventListener('abort', evict);
        this.room.leave(waiter);
        this.waiting = this.waiting.filter(other => other !== waiter);
      };
      const evict = (): void => {
        leave();
        reject(busy(RETRY_AFTER_SECONDS));
      };
      const start = (): void => {
        leave();
        resolve();
      };
      const waiter = {...caller, weight: 1, evict, start};
      const timer = setTimeout(evict, this.longestWait);
      gone.addEventListener('abort', evict);
      if (gone.aborted || !this.room.enter(waiter)) {
        evict();
      } else {
        this.waiting.push(waiter);
      }
    });
  }

  private passTurnOn(): void {
    const [next] = this.waiting;
    if (!next) {
      this.running--;
      return;
    }
    next.start();
    const distance = ({userId, sessionId}: Waiter): number =>
      Number(userId === next.userId) + Number(sessionId === next.sessionId);
    this.waiting.sort((a, b) => distance(a) - distance(b));
  }
}
