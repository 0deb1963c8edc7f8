import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DangerLevel} from '../../../contract';
import type {FirstAidClues} from '../../rules/firstAid';
import type {Warning} from '../../rules/records';
import {usePalette} from '../../styles/usePalette';
import {Icon} from '../../ui/Icon';
import {Fill, Row, Stack, Wrap} from '../../ui/layout';
import {Type} from '../../ui/Type';
import {FirstAidLink} from '../FirstAid/FirstAidLink';
import {DANGER_ICONS} from './DangerChip';

/** What to say of a harmless insect. Only `touch` invites touching. */
export type Ease = 'touch' | 'probably' | 'look';

/** One short line. What to do after contact is the species' note's to say. */
export function useAdvice(level: DangerLevel, ease: Ease): string {
  const {t} = useTranslation();
  return t(
    level === 'harmless' ? `danger.ease.${ease}` : `danger.advice.${level}`,
  );
}

interface Props
  extends PropsWithChildren, Pick<FirstAidClues, 'profile' | 'isPlainlyAdult'> {
  warning: Warning;
  ease?: Ease;
}

/** Comes first on its screen, so that no size of screen hides it. */
export function DangerBanner({
  warning,
  ease = 'look',
  children,
  ...named
}: Props): ReactElement {
  const {t} = useTranslation();
  const {level} = warning;
  const {fill, ink} = usePalette().danger[level];
  return (
    <Stack gap={4} style={[styles.banner, {backgroundColor: fill}]}>
      <Wrap style={styles.top}>
        <Row accessible role="alert" gap={10} style={styles.words}>
          <Icon name={DANGER_ICONS[level]} size={32} color={ink} />
          <Fill gap={0}>
            <Type variant="heading" color={ink}>
              {t(`danger.level.${level}`)}
            </Type>
            <Type variant="strong" color={ink}>
              {useAdvice(level, ease)}
            </Type>
          </Fill>
        </Row>
        <FirstAidLink
          {...named}
          cause={level === 'harmless' ? null : warning.cause}
          color={ink}
        />
      </Wrap>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: 16, paddingHorizontal: 14, paddingVertical: 10},
  top: {rowGap: 0},
  words: {flexGrow: 1, flexBasis: 170},
});
