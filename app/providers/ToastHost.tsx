import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {GUTTER} from '../styles/theme';
import {Notice} from '../ui/Notice';
import {pageStyles} from '../ui/Page';

const VISIBLE_MS = 7000;

const LOOKS: ToastConfig = {
  // The library draws its default type, empty, before the first message.
  success: () => null,
  error: ({text1, isVisible}) =>
    isVisible && text1 ? (
      <View style={[pageStyles.column, styles.toast]}>
        <Notice isError text={text1} />
      </View>
    ) : null,
};

export function ToastHost(): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <Toast config={LOOKS} topOffset={top + 56} visibilityTime={VISIBLE_MS} />
  );
}

const styles = StyleSheet.create({toast: {paddingHorizontal: GUTTER}});
