import {useEffect} from 'react';
import {useIsForeground} from '../common/useIsForeground';
import {useNow} from '../common/useNow';
import {useReminders} from '../notifications/useReminders';
import {isReadingBackup} from '../rules/restoring';
import {watchConnection} from '../services/device/connectivity';
import {watchOtherTabs} from '../services/device/tabs';
import {selectRestore} from '../store/backup/selectors';
import {finishDeletions} from '../store/deletion';
import {keepChallengesCurrent} from '../store/finds';
import {useStoreDispatch, useStoreValue} from '../store/hooks';
import {launch} from '../store/launch';
import {followOtherTabs} from '../store/otherTabs';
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
  const isRestoring = useStoreValue(state =>
    isReadingBackup(selectRestore(state)),
  );
  const hasLaunched = useStoreValue(
    state => state.session.phase !== 'starting',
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

  // Restored species need the catalogue's corrections too.
  useEffect(() => {
    if (isOpen && isForeground) {
      dispatch(queueNudged());
      dispatch(refreshProfiles()).catch(leaveForNextTime);
    }
  }, [dispatch, isOpen, isForeground, seemsOnline, isRestoring]);

  useEffect(() => {
    if (hasLaunched) {
      dispatch(finishDeletions()).catch(leaveForNextTime);
    }
  }, [dispatch, hasLaunched, now, seemsOnline]);

  useEffect(() => {
    if (!hasLaunched) {
      return;
    }
    const follow = (): void => {
      dispatch(followOtherTabs({isInSight: isForeground})).catch(
        leaveForNextTime,
      );
    };
    follow();
    return watchOtherTabs(follow);
  }, [dispatch, hasLaunched, isForeground]);

  useReminders(now);
  return null;
}
