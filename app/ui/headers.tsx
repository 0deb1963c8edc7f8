import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, SOFT_SHADOW} from '../styles/theme';
import {usePalette} from '../styles/usePalette';
import {IconButton} from './IconButton';
import {Row, Wrap} from './layout';
import {pageStyles} from './Page';
import {Heading} from './Type';

interface TitleProps extends PropsWithChildren {
  title: string;
  leading?: ReactNode;
}

/** The header of a tab. Children go on the right. */
export function TitleBar({title, leading, children}: TitleProps): ReactElement {
  const {surface} = usePalette();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.raised, {backgroundColor: surface, paddingTop: top}]}>
      <Row gap={8} style={[pageStyles.column, styles.bar, styles.titled]}>
        {leading}
        <Heading variant="heading" style={styles.title}>
          {title}
        </Heading>
        {children}
      </Row>
    </View>
  );
}

/** A back chevron. Children go on the right. */
export function BackBar({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <Row gap={0} style={[pageStyles.column, styles.bar, {marginTop: top}]}>
      <IconButton
        icon="chevron-back"
        label={t('actions.back')}
        repeatable
        onPress={navigation.goBack}
      />
      <Wrap gap={0} style={styles.actions}>
        {children}
      </Wrap>
    </Row>
  );
}

const styles = StyleSheet.create({
  raised: {boxShadow: SOFT_SHADOW, zIndex: 1},
  bar: {minHeight: 48, paddingHorizontal: 6},
  titled: {minHeight: 56, paddingLeft: GUTTER},
  title: {flex: 1, letterSpacing: 0.3},
  actions: {flex: 1, justifyContent: 'flex-end'},
});
