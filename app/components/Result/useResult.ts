import {useState} from 'react';
import {useAction, type Action} from '../../common/useAction';
import type {Reward} from '../../rules/saving';
import {savePhoto} from '../../store/finds';
import {useStoreDispatch} from '../../store/hooks';

interface ResultState {
  /** 0 for the named species, 1 to 3 for a look-alike. */
  choice: number;
  setChoice(choice: number): void;
  save: Action;
  reward: Reward | undefined;
}

export function useResult(observationId: string): ResultState {
  const dispatch = useStoreDispatch();
  const [choice, setChoice] = useState(0);
  const [reward, setReward] = useState<Reward>();
  const save = useAction(async () => {
    const earned = await dispatch(savePhoto({observationId, choice}));
    setReward(previous => earned ?? previous);
  });
  return {choice, setChoice, save, reward};
}
