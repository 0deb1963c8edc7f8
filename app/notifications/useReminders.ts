import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {currentChallenges} from '../rules/challenges';
import {reminderTimes} from '../rules/reminders';
import {useStoreValue} from '../store/hooks';
import {selectChallenges, selectUser} from '../store/selectors';
import {replaceReminders} from './reminders';

/** Keeps the system's reminders in step with the settings and the calendar. */
export function useReminders(now: Date): void {
  const {t} = useTranslation();
  const isKnown = useStoreValue(({session}) => session.phase !== 'starting');
  // As text, so that the effect runs only when a time really changes.
  const times = useStoreValue(state =>
    selectUser(state)?.remindersEnabled
      ? reminderTimes(currentChallenges(selectChallenges(state), now), now)
          .map(at => at.toISOString())
          .join(' ')
      : '',
  );

  useEffect(() => {
    if (!isKnown) {
      return;
    }
    const reminders = times
      .split(' ')
      .filter(Boolean)
      .map(id => ({
        id,
        at: new Date(id),
        title: t('reminders.title'),
        body: t('reminders.body'),
      }));
    // They are set again at the next change, a day later at most.
    replaceReminders(reminders, t('settings.reminders')).catch(() => undefined);
  }, [isKnown, times, t]);
}
