import {StackActions} from '@react-navigation/native';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {showError} from '../../common/errors';
import {useAnnouncement} from '../../common/useAnnouncement';
import {rootStack} from '../../navigation/routes';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {finishDiscard} from '../../store/removing';
import {selectDiscardedIds, selectWaitingById} from '../../store/selectors';
import {discardEnded} from '../../store/slices/queue';
import {GUTTER} from '../../styles/theme';
import {usePalette} from '../../styles/usePalette';
import {Button} from '../../ui/Button';
import {Spread} from '../../ui/layout';
import {pageStyles} from '../../ui/Page';
import {Type} from '../../ui/Type';

const UNDO_MS = 6000;
/** Clear of the tab bar, the shutter and Save. The top is the warning's. */
const HEIGHT_ABOVE_FOOT = 104;

function Offer({
  id,
  isLatest,
}: {
  id: string;
  isLatest: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const {fill, secondary} = usePalette();
  const dispatch = useStoreDispatch();
  const status = useStoreValue(state => selectWaitingById(state, id)?.status);
  const [isOver, setIsOver] = useState(false);
  useAnnouncement(`${t('identifying.discarded')}. ${t('identifying.undo')}`);
  useEffect(() => {
    const timer = setTimeout(() => {
      setIsOver(true);
      dispatch(finishDiscard(id)).catch(showError);
    }, UNDO_MS);
    return () => clearTimeout(timer);
  }, [dispatch, id]);

  if (isOver || !isLatest || !status) {
    return null;
  }
  const undo = (): void => {
    dispatch(discardEnded(id));
    const isRetaking = rootStack.getCurrentRoute()?.name === 'Capture';
    rootStack.dispatch(
      StackActions[isRetaking ? 'replace' : 'push'](
        status === 'identified' ? 'Result' : 'Identifying',
        {observationId: id},
      ),
    );
  };
  return (
    <Spread
      style={[styles.offer, {backgroundColor: fill, borderColor: secondary}]}>
      <Type variant="small">{t('identifying.discarded')}</Type>
      <Button kind="plain" label={t('identifying.undo')} onPress={undo} />
    </Spread>
  );
}

/** Offers a discarded photo back for a few seconds, and then deletes it. */
export function UndoBar(): ReactElement | null {
  const {bottom} = useSafeAreaInsets();
  const ids = useStoreValue(selectDiscardedIds);
  if (ids.length === 0) {
    return null;
  }
  return (
    <View
      role="alert"
      style={[
        pageStyles.column,
        styles.bar,
        {bottom: bottom + HEIGHT_ABOVE_FOOT},
      ]}>
      {ids.map(id => (
        <Offer key={id} id={id} isLatest={id === ids.at(-1)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  offer: {
    borderRadius: 12,
    borderWidth: 1,
    paddingLeft: 16,
    paddingRight: 8,
    paddingVertical: 2,
  },
});
