import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import type {ScreenProps} from '../../navigation/routes';
import {canHurt, warningOfPhoto} from '../../rules/warning';
import {OVERLAY} from '../../styles/theme';
import {BackBar} from '../../ui/headers';
import {NoAnswerNotice} from '../../ui/Notice';
import {Page, PageScroll} from '../../ui/Page';
import {HeroPhoto} from '../Photo/HeroPhoto';
import {DangerBanner} from '../Warning/DangerBanner';
import {Failed, HeldUp, Unrecognised, Working} from './outcomes';
import {useProgress} from './useProgress';

export function IdentifyingScreen({
  route,
}: ScreenProps<'Identifying'>): ReactElement {
  const {t} = useTranslation();
  const {photo, delay} = useProgress(route.params.observationId);
  if (!photo) {
    return <Page header={<BackBar />}>{null}</Page>;
  }

  let outcome: ReactElement | null = null;
  if (photo.status === 'failed') {
    outcome = <Failed photo={photo} />;
  } else if (photo.status === 'unrecognised') {
    outcome = <Unrecognised photo={photo} />;
  } else if (photo.status === 'pending' && delay) {
    outcome = <HeldUp photo={photo} delay={delay} />;
  }
  const warning = warningOfPhoto(photo);
  const isWarned = photo.status === 'unrecognised' && canHurt(warning);

  return (
    <Page header={<BackBar />}>
      <PageScroll>
        {isWarned ? <DangerBanner warning={warning} /> : <NoAnswerNotice />}
        <HeroPhoto photo={photo}>
          {!outcome && (
            <View style={styles.veil}>
              <ActivityIndicator
                aria-label={t('identifying.working')}
                size="large"
                color={OVERLAY.ink}
              />
            </View>
          )}
        </HeroPhoto>
        {outcome ?? <Working photo={photo} />}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  veil: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: OVERLAY.scrim,
  },
});
