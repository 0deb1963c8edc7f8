import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import type {ScreenProps} from '../../navigation/routes';
import {OVERLAY} from '../../styles/theme';
import {BackBar} from '../../ui/headers';
import {HeroPhoto} from '../../ui/HeroPhoto';
import {NoAnswerNotice} from '../../ui/Notice';
import {Page, PageScroll} from '../../ui/Page';
import {Failed, HeldUp, Unrecognised, Working} from './outcomes';
import {useProgress} from './useProgress';

export function IdentifyingScreen({
  route,
}: ScreenProps<'Identifying'>): ReactElement {
  const {t} = useTranslation();
  const {photo, obstacle} = useProgress(route.params.observationId);

  let outcome: ReactElement | null = null;
  if (photo?.status === 'failed') {
    outcome = <Failed photo={photo} />;
  } else if (photo?.reply && !photo.reply.isInsect) {
    outcome = <Unrecognised lookedLike={photo.reply.lookedLike} />;
  } else if (photo?.status === 'pending' && obstacle) {
    outcome = <HeldUp photo={photo} obstacle={obstacle} />;
  }

  return (
    <Page header={<BackBar />}>
      <PageScroll>
        <HeroPhoto localPhotoUri={photo?.localPhotoUri}>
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
        {outcome ?? <Working />}
        <NoAnswerNotice />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  veil: {flex: 1, justifyContent: 'center', backgroundColor: OVERLAY.scrim},
});
