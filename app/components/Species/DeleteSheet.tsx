import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../common/errors';
import {useAction} from '../../common/useAction';
import {deleteObservation, deleteSpecies} from '../../rules/deleting';
import {displayName} from '../../rules/names';
import type {Observation, Species} from '../../rules/records';
import {useStoreDispatch} from '../../store/hooks';
import {remove} from '../../store/removing';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {Sheet} from '../../ui/Sheet';
import {Type} from '../../ui/Type';

interface Props {
  species: Species;
  observations: Observation[];
  /** Also true of a last observation, which takes its species with it. */
  isWholeSpecies: boolean;
  onClose(): void;
}

export function DeleteSheet({
  species,
  observations,
  isWholeSpecies,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  // Shown in the sheet, which would cover a toast.
  const [problem, setProblem] = useState<string | null>(null);
  const [{title, body, action}] = useState(() =>
    isWholeSpecies
      ? {
          title: t('species.deleteSpeciesTitle', {name: displayName(species)}),
          body: t('species.deleteSpeciesBody', {count: observations.length}),
          action: remove(deleteSpecies, species.id),
        }
      : {
          title: t('species.deleteObservationTitle'),
          body: t('species.deleteObservationBody'),
          action: remove(deleteObservation, observations[0].id),
        },
  );
  const confirm = useAction(
    () => dispatch(action).then(onClose),
    error => setProblem(describeError(error)),
  );
  const footer = (
    <>
      <Button
        kind="destructive"
        label={t('actions.delete')}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      <Button kind="secondary" label={t('actions.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Type>{body}</Type>
      {problem && <Notice isError text={problem} />}
    </Sheet>
  );
}
