import type {Caller} from './Caller';

export interface Place extends Caller {
  weight: number;
  /** Turns its holder away. Unset once the work can't be called off. */
  evict?(): void;
}

const weightOf = (places: Place[]): number =>
  places.reduce((sum, {weight}) => sum + weight, 0);

/** The places of whoever holds the most, of those with one to give up. */
function largestShare(places: Place[], holder: keyof Caller): Place[] {
  const shares = new Map<string, Place[]>();
  for (const place of places) {
    shares.set(place[holder], [...(shares.get(place[holder]) ?? []), place]);
  }
  return [...shares.values()]
    .filter(share => share.some(({evict}) => evict))
    .reduce((a, b) => (weightOf(b) > weightOf(a) ? b : a), []);
}

/**
 * Limited room that anyone may fill while nobody else needs it. Once it is full,
 * a newcomer displaces the account that holds more than its own would, or else
 * such a session of its own account.
 */
export class FairRoom {
  private readonly places = new Set<Place>();

  constructor(private readonly capacity: number) {}

  /** False when the newcomer already has its share. */
  enter(newcomer: Place): boolean {
    while (weightOf([...this.places, newcomer]) > this.capacity) {
      const displaced = this.displacedBy(newcomer);
      if (!displaced) {
        return false;
      }
      this.leave(displaced);
      displaced.evict?.();
    }
    this.places.add(newcomer);
    return true;
  }

  leave(place: Place): void {
    this.places.delete(place);
  }

  private displacedBy(newcomer: Place): Place | undefined {
    const outweighs = (share: Place[], own: Place[]): boolean =>
      weightOf(share) > weightOf([...own, newcomer]);
    const all = [...this.places];
    const ownAccount = all.filter(({userId}) => userId === newcomer.userId);
    const account = largestShare(all, 'userId');
    if (outweighs(account, ownAccount)) {
      return largestShare(account, 'sessionId').findLast(({evict}) => evict);
    }
    const ownSession = all.filter(one => one.sessionId === newcomer.sessionId);
    const session = largestShare(ownAccount, 'sessionId');
    return outweighs(session, ownSession)
      ? session.findLast(({evict}) => evict)
      : undefined;
  }
}
