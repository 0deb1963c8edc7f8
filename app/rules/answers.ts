import {
  contains,
  type IdentifyReply,
  type IdentifyRequest,
  type Profile,
  profileSchema,
} from '../../contract';
import type {WaitingObservation} from './records';
import {namedBoxOf} from './subjects';
import {
  asNeighbour,
  gravestOf,
  lasting,
  warningOfPhoto,
  warningOfReply,
} from './warning';

/** What an answer was asked with, apart from the photo and its place. */
export type Hints = Pick<IdentifyRequest, 'region' | 'focus'>;

/** Takes the first answer or a later one, which can't lower a warning. */
export function afterReply(
  waiting: WaitingObservation,
  reply: IdentifyReply,
  {region, focus}: Hints = {},
): WaitingObservation {
  const earlier = warningOfPhoto(waiting);
  const earlierBox = namedBoxOf(waiting.reply);
  const isElsewhere = focus && earlierBox && !contains(earlierBox, focus);

  if (!reply.isInsect && waiting.reply?.isInsect) {
    // Pointing at a leaf or a spider does not cost the photo its insect.
    const found = warningOfReply(reply);
    return {
      ...waiting,
      gravest: lasting(
        gravestOf(earlier, isElsewhere ? asNeighbour(found) : found),
      ),
    };
  }
  const isNewFocus =
    focus?.x !== waiting.focus?.x || focus?.y !== waiting.focus?.y;
  return {
    ...waiting,
    reply,
    confidence: reply.confidence,
    status: reply.isInsect ? 'identified' : 'unrecognised',
    failure: null,
    region: region ?? undefined,
    focus: focus ?? undefined,
    choice: isNewFocus ? undefined : waiting.choice,
    gravest: lasting(isElsewhere ? asNeighbour(earlier) : earlier),
  };
}

/** Without a profile, the photo goes back to the model's name. */
export function afterChoice(
  waiting: WaitingObservation,
  profile: Profile | undefined,
): WaitingObservation {
  return {
    ...waiting,
    choice: profile && profileSchema.parse(profile),
    gravest: lasting(warningOfPhoto(waiting)),
  };
}
