import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSize} from '../../common/useSize';
import {type ScreenProps, useStack} from '../../navigation/routes';
import type {AnyPhoto} from '../../rules/records';
import {usePhotoAspect} from '../../services/device/usePhotoAspect';
import {GUTTER, OVERLAY} from '../../styles/theme';
import {BackBar} from '../../ui/headers';
import {IconButton} from '../../ui/IconButton';
import {Row} from '../../ui/layout';
import {Page} from '../../ui/Page';
import {usePhoto} from '../Photo/usePhoto';
import {usePointing} from './usePointing';
import {useSteering} from './useSteering';
import {useZoom} from './useZoom';
import {PointingHint, ViewerControls} from './ViewerControls';
import {ZoomablePhoto} from './ZoomablePhoto';

const UNMEASURED = {width: 1, height: 1};

function Viewer({
  photo,
  canPoint,
}: {
  photo: AnyPhoto;
  canPoint: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const [frame, onLayout] = useSize();
  const aspect = usePhotoAspect(photo.localPhotoUri);
  const pointer = usePointing(photo.id);
  const pointing = canPoint ? pointer : undefined;
  const zoom = useZoom(frame ?? UNMEASURED, aspect ?? 1, spot =>
    pointing?.pointAt(spot),
  );
  const steering = useSteering(zoom, pointing);
  // React Native's types lack this property, which its views do take.
  const keyboard: object = {onKeyDownCapture: steering.onKeyDown};

  return (
    <View role="main" {...keyboard} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={styles.fill}>
        <Row gap={4} style={styles.bar}>
          <IconButton
            icon="close"
            label={t('actions.close')}
            color={OVERLAY.ink}
            onPress={stack.goBack}
          />
          {pointing && <PointingHint ring={pointing.ring} />}
        </Row>
        <View onLayout={onLayout} style={styles.fill}>
          {frame && aspect && (
            <ZoomablePhoto photo={photo} zoom={zoom} ring={pointing?.ring} />
          )}
        </View>
        <ViewerControls steering={steering} pointing={pointing} />
      </SafeAreaView>
    </View>
  );
}

/** A photo that has an answer and is not yet saved can be pointed at. */
export function ViewerScreen({route}: ScreenProps<'Viewer'>): ReactElement {
  const {observationId, onlyToLook} = route.params;
  const photo = usePhoto(observationId);
  if (!photo) {
    return <Page header={<BackBar />}>{null}</Page>;
  }
  const hasAnswer = photo.speciesId === null && photo.reply !== null;
  return <Viewer photo={photo} canPoint={hasAnswer && !onlyToLook} />;
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: OVERLAY.backdrop},
  fill: {flex: 1},
  bar: {minHeight: 52, paddingLeft: 6, paddingRight: GUTTER},
});
