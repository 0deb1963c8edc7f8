import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, type RefObject, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsForeground} from '../../common/useIsForeground';
import {useStack} from '../../navigation/routes';
import type {CameraAbilities, CameraHandle} from '../../services/device/types';
import {Viewfinder} from '../../services/device/Viewfinder';
import {GUTTER, OVERLAY} from '../../styles/theme';
import {usePalette} from '../../styles/usePalette';
import {IconButton} from '../../ui/IconButton';
import {FramingGuide} from './FramingGuide';
import {IntakeNotice} from './IntakeNotice';
import {ShutterBar} from './ShutterBar';
import {useLens} from './useLens';
import type {PhotoIntake} from './usePhotoIntake';

const FOCUS_MARK = 64;

interface Props {
  camera: RefObject<CameraHandle | null>;
  /** False while the system is still asking the user. */
  allowed: boolean;
  intake: PhotoIntake;
  onError(): void;
}

export function LiveCamera({
  camera,
  allowed,
  intake,
  onError,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {accent} = usePalette();
  const stack = useStack();
  const {top, bottom, left, right} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [abilities, setAbilities] = useState<CameraAbilities | null>(null);
  const [torch, setTorch] = useState(false);
  const {zoom, stepZoom, focusPoint, gesture} = useLens(camera, abilities);

  return (
    <View role="main" style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {allowed && (
            <Viewfinder
              ref={camera}
              active={isFocused && isForeground}
              torch={torch}
              zoom={zoom}
              onReady={setAbilities}
              onError={onError}
            />
          )}
          {focusPoint && (
            <View
              style={[
                styles.focusMark,
                {left: focusPoint.x, top: focusPoint.y, borderColor: accent},
              ]}
            />
          )}
        </View>
      </GestureDetector>
      <View
        style={[
          styles.controls,
          {
            marginTop: top,
            marginBottom: bottom,
            marginLeft: left,
            marginRight: right,
          },
        ]}>
        <View style={styles.topRow}>
          <IconButton
            icon="chevron-back"
            label={t('actions.back')}
            color={OVERLAY.ink}
            style={styles.plate}
            onPress={stack.goBack}
          />
          {abilities?.hasTorch && (
            <IconButton
              role="switch"
              aria-checked={torch}
              icon={torch ? 'flash' : 'flash-off-outline'}
              label={t('capture.torch')}
              color={torch ? accent : OVERLAY.ink}
              style={styles.plate}
              onPress={() => setTorch(!torch)}
            />
          )}
        </View>
        <FramingGuide />
        <IntakeNotice intake={intake} />
        <ShutterBar
          intake={intake}
          ready={abilities !== null}
          zoom={zoom}
          onZoom={abilities && abilities.maxZoom > 1 ? stepZoom : undefined}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: OVERLAY.backdrop},
  controls: {flex: 1, padding: GUTTER, gap: 12, pointerEvents: 'box-none'},
  topRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  plate: {backgroundColor: OVERLAY.plate},
  focusMark: {
    position: 'absolute',
    width: FOCUS_MARK,
    height: FOCUS_MARK,
    margin: -FOCUS_MARK / 2,
    borderRadius: FOCUS_MARK / 2,
    borderWidth: 2,
  },
});
