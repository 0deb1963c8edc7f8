import {useEffect} from 'react';
import {useIsForeground} from '../common/useIsForeground';
import {useNow} from '../common/useNow';
import {useReminders} from '../notifications/useReminders';
import {watchConnection} from '../services/device/connectivity';
import {finishDeletions} from '../store/deletion';
import {keepChallengesCurrent} from '../store/finds';
import {useStoreDispatch, useStoreValue} from '../store/hooks';
import {launch} from '../store/launch';
import {selectIsCollectionRead} from '../store/selectors';
import {connectionChanged, queueNudged} from '../store/slices/queue';
import {refreshProfiles} from '../store/species';

/** Each of these chores comes round again, so a failure can wait till then. */
const leaveForNextTime = (): void => undefined;

/** Draws nothing. Turns launch, time, foreground and connection into work. */
export function Housekeeping(): null {
  const dispatch = useStoreDispatch();
  const now = useNow();
  const isForeground = useIsForeground();
  const isOpen = useStoreValue(selectIsCollectionRead);
  const seemsOnline = useStoreValue(state => state.queue.seemsOnline);
  const deletionUnfinished = useStoreValue(
    state => state.session.deletionUnfinished,
  );

  useEffect(() => {
    void dispatch(launch());
    return watchConnection(online => dispatch(connectionChanged(online)));
  }, [dispatch]);

  useEffect(() => {
    if (isOpen) {
      dispatch(keepChallengesCurrent()).catch(leaveForNextTime);
    }
  }, [dispatch, isOpen, now]);

  useEffect(() => {
    if (isOpen && isForeground) {
      dispatch(queueNudged());
      dispatch(refreshProfiles()).catch(leaveForNextTime);
    }
  }, [dispatch, isOpen, isForeground, seemsOnline]);

  useEffect(() => {
    if (deletionUnfinished) {
      dispatch(finishDeletions()).catch(leaveForNextTime);
    }
  }, [dispatch, deletionUnfinished, now, seemsOnline]);

  useReminders(now);
  return null;
}
