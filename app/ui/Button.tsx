import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useHasLasted} from '../common/useHasLasted';
import {usePalette} from '../styles/usePalette';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';
import {Type} from './Type';

/** Quicker work is over before a spinner could be made out. */
const SPINNER_AFTER_MS = 300;

interface Props {
  label: string;
  onPress(): void;
  kind?: 'main' | 'secondary' | 'destructive' | 'plain';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  busy,
  disabled,
}: Props): ReactElement {
  const palette = usePalette();
  const isSlow = useHasLasted(Boolean(busy), SPINNER_AFTER_MS);
  const {fill, ink} = {
    main: {fill: palette.accent, ink: palette.onAccent},
    secondary: {fill: palette.fill, ink: palette.text},
    destructive: {fill: palette.fill, ink: palette.error},
    plain: {fill: undefined, ink: palette.accentText},
  }[kind];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        kind !== 'plain' && styles.pill,
        {backgroundColor: fill},
      ]}>
      {isSlow ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Type variant={kind === 'main' ? 'button' : 'strong'} color={ink} centred>
        {label}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  pill: {minHeight: 50, borderRadius: 25, paddingHorizontal: 20},
});
