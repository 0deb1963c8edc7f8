import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Easing,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, OVERLAY} from '../styles/theme';
import {usePalette} from '../styles/usePalette';
import {oncePerBurst} from './doubleTap';
import {IconButton} from './IconButton';
import {Row, Stack} from './layout';
import {pageStyles} from './Page';
import {Heading} from './Type';

const SLIDE_DISTANCE = 120;
const SLIDE_MS = 180;

interface Props extends PropsWithChildren {
  title: string;
  footer?: ReactNode;
  onClose(): void;
}

/** Open for as long as it is mounted. */
export function Sheet({title, footer, onClose, children}: Props): ReactElement {
  const {t} = useTranslation();
  const {surface} = usePalette();
  const {bottom} = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [translateY]);
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // An iPhone would otherwise turn upright for the sheet.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={oncePerBurst(() => onClose())}
          style={styles.outside}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            pageStyles.column,
            styles.sheet,
            {
              backgroundColor: surface,
              paddingBottom: bottom + GUTTER,
              transform: [{translateY}],
            },
          ]}>
          <Row style={styles.header}>
            <Heading variant="heading" style={styles.title}>
              {title}
            </Heading>
            <IconButton
              icon="close"
              label={t('actions.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Stack gap={8} style={styles.content}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: OVERLAY.scrim},
  outside: {flex: 1},
  sheet: {maxHeight: '88%', borderTopLeftRadius: 20, borderTopRightRadius: 20},
  header: {paddingLeft: 20, paddingRight: 8, paddingTop: 12},
  title: {flex: 1},
  content: {paddingHorizontal: 20, paddingTop: 12, gap: 10},
});
