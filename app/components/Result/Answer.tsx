import {memo, type ReactElement, useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type ScrollView, StyleSheet} from 'react-native';
import {type InsectReply, UNCERTAIN_BELOW} from '../../../contract';
import type {WaitingObservation} from '../../rules/records';
import {placeOf} from '../../rules/waiting';
import {PlaceMap} from '../../services/device/PlaceMap';
import {useStoreValue} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {GUTTER} from '../../styles/theme';
import {usePalette} from '../../styles/usePalette';
import {Stack} from '../../ui/layout';
import {Notice} from '../../ui/Notice';
import {PageScroll} from '../../ui/Page';
import {ProfileFacts} from '../Profile/ProfileFacts';
import {Candidates} from './Candidates';
import {ConfidenceCard} from './ConfidenceCard';
import {Refine} from './Refine';
import {Verdict} from './Verdict';

interface Props {
  photo: WaitingObservation;
  reply: InsectReply;
}

export const Answer = memo(({photo, reply}: Props): ReactElement => {
  const {t} = useTranslation();
  const {dark} = usePalette();
  const locationEnabled = useStoreValue(
    state => selectUser(state)?.locationEnabled,
  );
  const place = locationEnabled ? placeOf(photo) : null;
  const named = photo.choice ?? reply;
  const isLarva = reply.lifeStage === 'larva';
  const isUncertain = reply.confidence < UNCERTAIN_BELOW;

  // A new name or answer can bring a new warning, which is at the top.
  const scroll = useRef<ScrollView>(null);
  const isChosen = photo.choice !== undefined;
  useEffect(() => {
    scroll.current?.scrollTo({y: 0});
  }, [
    named.scientificName,
    isChosen,
    photo.focus?.x,
    photo.focus?.y,
    photo.region,
  ]);

  const verdictHeight = useRef(0);
  const showCandidates = useCallback(
    () => scroll.current?.scrollTo({y: verdictHeight.current + GUTTER}),
    [],
  );

  const candidates = <Candidates photo={photo} reply={reply} />;
  return (
    <PageScroll ref={scroll}>
      <Stack
        onLayout={({nativeEvent}) => {
          verdictHeight.current = nativeEvent.layout.height;
        }}>
        <Verdict photo={photo} reply={reply} onCompare={showCandidates} />
      </Stack>
      {isUncertain && candidates}
      <Refine photo={photo} hasPlace={place !== null} />
      {isUncertain && !isChosen && (
        <Notice icon="bulb-outline" text={t('identifying.tip')} />
      )}
      {isLarva && <Notice text={t('result.larva')} />}
      <ProfileFacts profile={named} isLarva={isLarva} />
      {!isChosen && <ConfidenceCard reply={reply} />}
      {!isUncertain && candidates}
      {place && (
        <PlaceMap
          place={place}
          dark={dark}
          label={t('profile.map')}
          style={styles.map}
        />
      )}
    </PageScroll>
  );
});

const styles = StyleSheet.create({map: {height: 180, borderRadius: 16}});
