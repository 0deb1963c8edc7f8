import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {OVERLAY} from '../../styles/theme';
import {Heading, Type} from '../../ui/Type';

const CORNERS =
  'M2,20V10Q2,2 10,2H20M80,2H90Q98,2 98,10V20M98,80V90Q98,98 90,98H80M20,98H10Q2,98 2,90V80';

export function FramingGuide(): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.guide}>
      <View style={styles.frame}>
        <Svg
          aria-hidden
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          viewBox="0 0 100 100">
          <Path
            d={CORNERS}
            fill="none"
            stroke={OVERLAY.ink}
            strokeWidth={1.2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Heading color={OVERLAY.ink} centred>
          {t('capture.hint')}
        </Heading>
        <Type variant="caption" color={OVERLAY.ink} centred>
          {t('capture.hintSafety')}
        </Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {flex: 1, alignItems: 'center', gap: 12, pointerEvents: 'none'},
  frame: {flex: 1, width: '84%', maxWidth: 420, marginTop: 40},
  hint: {
    maxWidth: '100%',
    borderRadius: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    backgroundColor: OVERLAY.plate,
  },
});
