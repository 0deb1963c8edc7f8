import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, type ReactNode, type RefObject, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_WIDTH, GUTTER} from '../styles/theme';
import {usePalette} from '../styles/usePalette';

interface PageProps {
  header?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
}

export function Page({
  header,
  footer,
  inTabs,
  children,
}: PageProps): ReactElement {
  const {page} = usePalette();
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        {backgroundColor: page, paddingLeft: left, paddingRight: right},
        !header && {paddingTop: top},
        !inTabs && {paddingBottom: bottom},
      ]}>
      {header}
      <View role="main" style={styles.page}>
        {children}
      </View>
      {footer && (
        <View style={[pageStyles.column, styles.footer]}>{footer}</View>
      )}
    </View>
  );
}

interface ScrollProps {
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function PageScroll({ref, children}: ScrollProps): ReactElement {
  const own = useRef<ScrollView>(null);
  const scroll = ref ?? own;
  useScrollToTop(scroll);
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      contentContainerStyle={pageStyles.content}>
      {children}
    </ScrollView>
  );
}

const column = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
} as const;

/** For the lists and forms that scroll in a page by their own means. */
export const pageStyles = StyleSheet.create({
  column,
  content: {...column, flexGrow: 1, padding: GUTTER, gap: 12},
});

const styles = StyleSheet.create({
  page: {flex: 1},
  footer: {paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8},
});
