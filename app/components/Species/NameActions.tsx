import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../common/useAction';
import {useStack} from '../../navigation/routes';
import {standingOf} from '../../rules/names';
import type {Observation, Species} from '../../rules/records';
import {useStoreDispatch} from '../../store/hooks';
import {renameFind} from '../../store/identifying';
import {ChipButton, chipStyles} from '../../ui/Chip';
import {Wrap} from '../../ui/layout';

interface Props {
  species: Species;
  observation: Observation;
}

/** Confirms or changes the name of the photo on top. */
export function NameActions({species, observation}: Props): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const confirm = useAction(() =>
    dispatch(renameFind(observation.id, species)),
  );
  return (
    <Wrap style={chipStyles.choices}>
      {standingOf(observation) === 'guess' && (
        <ChipButton
          icon="checkmark"
          label={t('naming.confirm')}
          onPress={() => confirm.run()}
        />
      )}
      <ChipButton
        icon="pencil-outline"
        label={t('naming.change')}
        onPress={() => stack.navigate('Search', {naming: observation.id})}
      />
    </Wrap>
  );
}
