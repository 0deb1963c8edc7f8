import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../common/useNow';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import {currentChallenges} from '../../rules/challenges';
import type {Challenge} from '../../rules/records';
import {selectChallenges} from '../../store/selectors';
import {ChallengeCard} from './ChallengeCard';

export function CurrentChallenges(): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const challenges = currentChallenges(
    useValueWhenShown(selectChallenges),
    now,
  );

  const timeLeft = ({endsAt}: Challenge): string => {
    const minutes = Math.max(
      0,
      differenceInMinutes(endsAt, now, {roundingMethod: 'ceil'}),
    );
    const hours = Math.floor(minutes / 60);
    return hours > 24
      ? t('challenges.daysLeft', {
          days: Math.floor(hours / 24),
          hours: hours % 24,
        })
      : t('challenges.hoursLeft', {hours, minutes: minutes % 60});
  };
  return (
    <>
      {challenges.map(challenge => (
        <ChallengeCard
          key={challenge.id}
          challenge={challenge}
          when={challenge.status === 'active' ? timeLeft(challenge) : ''}
          showsProgress
        />
      ))}
    </>
  );
}
