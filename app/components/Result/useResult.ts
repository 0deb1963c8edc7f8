import {type RefObject, useCallback, useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import {useAction, type Action} from '../../common/useAction';
import type {Reward} from '../../rules/saving';
import {savePhoto} from '../../store/finds';
import {useStoreDispatch} from '../../store/hooks';

interface ResultState {
  /** 0 for the named species, 1 to 3 for a look-alike. */
  choice: number;
  choose(choice: number): void;
  scroll: RefObject<ScrollView | null>;
  save: Action;
  reward: Reward | undefined;
}

export function useResult(observationId: string): ResultState {
  const dispatch = useStoreDispatch();
  const [choice, setChoice] = useState(0);
  const scroll = useRef<ScrollView>(null);
  const choose = useCallback((index: number) => {
    setChoice(index);
    scroll.current?.scrollTo({y: 0});
  }, []);
  const [reward, setReward] = useState<Reward>();
  const save = useAction(async () => {
    const earned = await dispatch(savePhoto({observationId, choice}));
    setReward(previous => earned ?? previous);
  });
  return {scroll, choice, choose, save, reward};
}
