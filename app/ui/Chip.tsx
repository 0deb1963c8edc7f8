import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../styles/usePalette';
import {Icon, type IconName} from './Icon';
import {Row, Wrap} from './layout';
import {Tappable} from './Tappable';
import {Type} from './Type';

interface ChipProps {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  tint?: {fill: string; ink: string};
}

export function Chip({label, icon, leading, tint}: ChipProps): ReactElement {
  const palette = usePalette();
  const {fill, ink} = tint ?? {fill: palette.fill, ink: palette.text};
  return (
    <Row gap={6} style={[styles.chip, {backgroundColor: fill}]}>
      {icon ? <Icon name={icon} size={15} color={ink} /> : leading}
      <Type variant="label" color={ink}>
        {label}
      </Type>
    </Row>
  );
}

interface ChipButtonProps extends Omit<ChipProps, 'tint'> {
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
  onPress(): void;
}

export function ChipButton({
  role = 'button',
  chosen = false,
  onPress,
  icon,
  ...chip
}: ChipButtonProps): ReactElement {
  const {accent, onAccent} = usePalette();
  const isChoice = role !== 'button';
  return (
    <Tappable
      role={role}
      aria-checked={isChoice ? chosen : undefined}
      onPress={onPress}
      style={styles.target}>
      <Chip
        {...chip}
        icon={isChoice && chosen ? 'checkmark' : icon}
        tint={chosen ? {fill: accent, ink: onAccent} : undefined}
      />
    </Tappable>
  );
}

interface OneOfProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  labelOf(option: Value): string;
  onChange(option: Value): void;
}

export function OneOf<Value extends string | number>({
  label,
  options,
  value,
  labelOf,
  onChange,
}: OneOfProps<Value>): ReactElement {
  return (
    <Wrap role="radiogroup" aria-label={label} style={chipStyles.choices}>
      {options.map(option => (
        <ChipButton
          key={option}
          role="radio"
          label={labelOf(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Wrap>
  );
}

/** The touch targets already hold rows of chip buttons apart. */
export const chipStyles = StyleSheet.create({choices: {rowGap: 0}});

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: 10,
    paddingHorizontal: 10,
    paddingVertical: 7,
  },
  target: {justifyContent: 'center', paddingVertical: 3, maxWidth: '100%'},
});
