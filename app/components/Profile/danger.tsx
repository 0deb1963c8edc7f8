import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {type DangerLevel, isWorse, type Profile} from '../../../contract';
import type {Warning} from '../../rules/warning';
import {usePalette} from '../../styles/usePalette';
import {Chip} from '../../ui/Chip';
import {Icon, type IconName} from '../../ui/Icon';
import {Fill, Row, Stack} from '../../ui/layout';
import {Type} from '../../ui/Type';
import {useInheritedNote} from './useInheritedNote';

// A shape and a word for each level, so that none rests on colour.
const ICONS: Record<DangerLevel, IconName> = {
  harmless: 'checkmark-circle',
  mild: 'information-circle',
  caution: 'hand-left',
  dangerous: 'warning',
};

export function DangerChip({level}: {level: DangerLevel}): ReactElement {
  const {t} = useTranslation();
  const {danger} = usePalette();
  return (
    <Chip
      icon={ICONS[level]}
      label={t(`danger.level.${level}`)}
      tint={danger[level]}
    />
  );
}

export interface DangerWords {
  level: DangerLevel;
  word: string;
  advice: string;
  why: string | null;
  /** Set where the words describe a group rather than this species. */
  source: string | null;
}

export function useDangerWords(
  profile: Profile,
  {level, reason}: Warning,
  uncertain: boolean,
): DangerWords {
  const {t} = useTranslation();
  const inheritedNote = useInheritedNote(profile, 'dangerLevel');
  const isRaised = isWorse(level, profile.dangerLevel);
  const whyRaised = reason
    ? `${t('danger.couldBe', {phrase: reason.phrase})} ${reason.note}`
    : t('danger.unclear');
  return {
    level,
    word: t(`danger.level.${level}`),
    advice: t(
      uncertain && level === 'harmless'
        ? 'danger.probablyHarmless'
        : `danger.advice.${level}`,
    ),
    why: isRaised ? whyRaised : profile.dangerNote,
    source: isRaised ? null : inheritedNote,
  };
}

export function DangerBanner({
  level,
  word,
  advice,
  why,
  source,
}: DangerWords): ReactElement {
  const {fill, ink} = usePalette().danger[level];
  return (
    <Stack accessible gap={6} style={[styles.banner, {backgroundColor: fill}]}>
      <Row>
        <Icon name={ICONS[level]} size={32} color={ink} />
        <Fill gap={0}>
          <Type variant="heading" color={ink}>
            {word}
          </Type>
          <Type variant="strong" color={ink}>
            {advice}
          </Type>
        </Fill>
      </Row>
      {why && (
        <Type variant="small" color={ink}>
          {why}
        </Type>
      )}
      {source && (
        <Type variant="caption" color={ink}>
          {source}
        </Type>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({banner: {borderRadius: 16, padding: 14}});
