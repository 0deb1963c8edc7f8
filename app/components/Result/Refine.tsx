import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../common/useAction';
import {useStack} from '../../navigation/routes';
import type {HomeRegion, WaitingObservation} from '../../rules/records';
import {useStoreDispatch} from '../../store/hooks';
import {identifyAgain} from '../../store/identifying';
import {updateUser} from '../../store/ledgerAccess';
import {ChipButton, chipStyles} from '../../ui/Chip';
import {Wrap} from '../../ui/layout';
import {RegionSheet} from '../Settings/RegionSheet';

interface Props {
  photo: WaitingObservation;
  /** A photo's own place counts instead of the home region. */
  hasPlace: boolean;
}

/** The two ways to have the photo identified again. */
export const Refine = memo(({photo, hasPlace}: Props): ReactElement => {
  const {t} = useTranslation();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  const change = useAction(async (homeRegion: HomeRegion) => {
    await dispatch(updateUser({homeRegion}));
    await dispatch(identifyAgain(photo.id));
  });
  // The region behind this answer, which Settings may since have left.
  const region = photo.region ?? 'anywhere';
  return (
    <Wrap style={chipStyles.choices}>
      <ChipButton
        icon="locate-outline"
        label={t('viewer.point')}
        onPress={() => stack.navigate('Viewer', {observationId: photo.id})}
      />
      {!hasPlace && (
        <ChipButton
          icon="earth-outline"
          label={
            change.busy
              ? t('identifying.working')
              : t('region.chip', {region: t(`regions.${region}`)})
          }
          onPress={() => setIsChoosing(!change.busy)}
        />
      )}
      {isChoosing && (
        <RegionSheet
          value={region}
          onChange={change.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Wrap>
  );
});
