import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../common/useAction';
import type {Reward} from '../../rules/saving';
import {savePhoto} from '../../store/finds';
import {useStoreDispatch} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {RewardSheet} from './RewardSheet';

/** Holds the state of a save, so that one redraws nothing else. */
export function SaveButton({
  observationId,
}: {
  observationId: string;
}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const [reward, setReward] = useState<Reward>();
  const save = useAction(async () => {
    const earned = await dispatch(savePhoto({observationId}));
    setReward(previous => earned ?? previous);
  });
  return (
    <>
      <Button label={t('result.save')} busy={save.busy} onPress={save.run} />
      {reward && <RewardSheet reward={reward} observationId={observationId} />}
    </>
  );
}
