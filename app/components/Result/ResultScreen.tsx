import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLastDefined} from '../../common/useLastDefined';
import type {ScreenProps} from '../../navigation/routes';
import {placeOf} from '../../rules/waiting';
import {candidatesOf} from '../../rules/warning';
import {PlaceMap} from '../../services/device/PlaceMap';
import {useStoreValue} from '../../store/hooks';
import {selectUser, selectWaitingById} from '../../store/selectors';
import {usePalette} from '../../styles/usePalette';
import {Button} from '../../ui/Button';
import {BackBar} from '../../ui/headers';
import {HeroPhoto} from '../../ui/HeroPhoto';
import {Page, PageScroll} from '../../ui/Page';
import {useDiscard} from '../Identifying/useDiscard';
import {ProfileFacts} from '../Profile/ProfileFacts';
import {ConfidenceCard} from './ConfidenceCard';
import {LookAlikes} from './LookAlikes';
import {RewardSheet} from './RewardSheet';
import {useResult} from './useResult';
import {Verdict} from './Verdict';

export function ResultScreen({route}: ScreenProps<'Result'>): ReactElement {
  const {observationId} = route.params;
  const {t} = useTranslation();
  const {dark} = usePalette();
  const photo = useLastDefined(
    useStoreValue(state => selectWaitingById(state, observationId)),
  );
  const locationEnabled = useStoreValue(
    state => selectUser(state)?.locationEnabled,
  );
  const {scroll, choice, choose, save, reward} = useResult(observationId);
  const {discard, retake} = useDiscard(observationId);

  if (!photo?.reply?.isInsect) {
    return <Page header={<BackBar />}>{null}</Page>;
  }
  const {reply} = photo;
  const chosen = candidatesOf(reply)[choice];
  const place = locationEnabled ? placeOf(photo) : null;

  return (
    <Page
      header={
        <BackBar>
          <Button kind="plain" label={t('actions.retake')} onPress={retake} />
          <Button kind="plain" label={t('actions.discard')} onPress={discard} />
        </BackBar>
      }
      footer={
        <Button label={t('result.save')} busy={save.busy} onPress={save.run} />
      }>
      <PageScroll ref={scroll}>
        <HeroPhoto localPhotoUri={photo.localPhotoUri} />
        <Verdict reply={reply} chosen={chosen} />
        <ProfileFacts profile={chosen} />
        <ConfidenceCard reply={reply} chosen={chosen} />
        <LookAlikes reply={reply} choice={choice} onChoose={choose} />
        {place && (
          <PlaceMap
            place={place}
            dark={dark}
            label={t('profile.map')}
            style={styles.map}
          />
        )}
      </PageScroll>
      {reward && <RewardSheet reward={reward} />}
    </Page>
  );
}

const styles = StyleSheet.create({map: {height: 180, borderRadius: 16}});
