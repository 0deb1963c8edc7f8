import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStack} from '../../navigation/routes';
import {NEW_SPECIES_POINTS, type Reward} from '../../rules/saving';
import {selectIsBackupUndecided} from '../../store/backup/selectors';
import {useStoreValue} from '../../store/hooks';
import {selectNextToSave, selectObservations} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {Spread} from '../../ui/layout';
import {Sheet} from '../../ui/Sheet';
import {Type} from '../../ui/Type';
import {BackupQuestion} from '../Backup/BackupQuestion';
import {BadgeChips} from '../Stats/BadgeChips';

interface Props {
  reward: Reward;
  observationId: string;
}

export function RewardSheet({reward, observationId}: Props): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const nextId = useStoreValue(selectNextToSave);
  const asksAboutBackup = useStoreValue(
    state =>
      selectIsBackupUndecided(state) && selectObservations(state).length === 1,
  );
  const earnings = [
    ...(reward.isNewSpecies
      ? [{label: t('result.newSpecies'), points: NEW_SPECIES_POINTS}]
      : []),
    ...reward.challenges.map(({period, points}) => ({
      label: t(`challenges.period.${period}`),
      points,
    })),
  ];
  const footer = (
    <>
      {nextId && (
        <Button
          label={t('result.next')}
          onPress={() => stack.replace('Result', {observationId: nextId})}
        />
      )}
      <Button
        kind={nextId ? 'secondary' : 'main'}
        label={t('actions.done')}
        onPress={stack.goBack}
      />
      <Button
        kind="plain"
        label={t('result.viewSpecies')}
        onPress={() =>
          stack.replace('Species', {speciesId: reward.speciesId, observationId})
        }
      />
    </>
  );
  return (
    <Sheet title={t('result.saved')} footer={footer} onClose={stack.goBack}>
      {reward.points > 0 && (
        <Type variant="title" tone="accentText">
          {t('challenges.points', {count: reward.points})}
        </Type>
      )}
      {earnings.map(({label, points}) => (
        <Spread key={label}>
          <Type>{label}</Type>
          <Type variant="strong">+{points}</Type>
        </Spread>
      ))}
      {reward.badges.length > 0 && (
        <Spread>
          <Type>{t('result.newBadge')}</Type>
          <BadgeChips badges={reward.badges} />
        </Spread>
      )}
      {asksAboutBackup && <BackupQuestion />}
    </Sheet>
  );
}
