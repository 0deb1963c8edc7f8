import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useFormats} from '../../i18n/useFormats';
import {OVERLAY} from '../../styles/theme';
import {usePalette} from '../../styles/usePalette';
import {IconButton} from '../../ui/IconButton';
import {Tappable} from '../../ui/Tappable';
import {Type} from '../../ui/Type';
import type {PhotoIntake} from './usePhotoIntake';

interface Props {
  intake: PhotoIntake;
  ready: boolean;
  zoom: number;
  /** Absent where the camera can't zoom. */
  onZoom?(): void;
}

export function ShutterBar({intake, ready, zoom, onZoom}: Props): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const {accent, onAccent} = usePalette();
  const shownZoom = Math.round(zoom * 10) / 10;
  return (
    <View style={styles.bar}>
      <IconButton
        icon="images-outline"
        label={t('capture.gallery')}
        color={OVERLAY.ink}
        style={[styles.side, styles.plate]}
        onPress={intake.pick}
      />
      <Tappable
        aria-label={t('capture.shutter')}
        disabled={!ready}
        onPress={intake.shoot}
        style={[styles.shutter, {backgroundColor: accent}]}>
        {intake.busy && <ActivityIndicator aria-hidden color={onAccent} />}
      </Tappable>
      {onZoom ? (
        <Tappable
          aria-label={t('capture.zoom', {zoom: shownZoom})}
          repeatable
          onPress={onZoom}
          style={[styles.side, styles.plate]}>
          <Type variant="label" color={OVERLAY.ink}>
            {formats.number(shownZoom)}×
          </Type>
        </Tappable>
      ) : (
        <View style={styles.side} />
      )}
    </View>
  );
}

const centred = {alignItems: 'center', justifyContent: 'center'} as const;

const styles = StyleSheet.create({
  bar: {...centred, flexDirection: 'row', gap: 40, paddingVertical: 8},
  side: {...centred, minWidth: 52, minHeight: 52, borderRadius: 26},
  plate: {backgroundColor: OVERLAY.plate},
  shutter: {
    ...centred,
    width: 76,
    height: 76,
    borderRadius: 38,
    borderWidth: 5,
    borderColor: OVERLAY.ink,
  },
});
