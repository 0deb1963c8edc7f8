import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {dangerAtStage, type Profile} from '../../../contract';
import {breakable} from '../../i18n/breakable';
import {displayName} from '../../rules/names';
import {canHurt} from '../../rules/warning';
import {usePalette} from '../../styles/usePalette';
import {Icon} from '../../ui/Icon';
import {Fill, Spread} from '../../ui/layout';
import {Tappable} from '../../ui/Tappable';
import {Type} from '../../ui/Type';
import {FieldMark} from '../Profile/FieldMark';
import {SecondName} from '../Profile/SecondName';
import {useSizeText} from '../Profile/size';
import {DangerChip} from '../Warning/DangerChip';

interface Props {
  profile: Profile;
  /** The model's confidence, in words. */
  chance: string | undefined;
  isPlainlyAdult: boolean | undefined;
  /** Marks, size and colours are the adult's, so a larva is shown none. */
  isLarva: boolean;
  chosen: boolean;
  onPress(): void;
}

export function NameOption({
  profile,
  chance,
  isPlainlyAdult,
  isLarva,
  chosen,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {hairline, accentText, accentSoft, secondary} = usePalette();
  const level = dangerAtStage(profile, isPlainlyAdult).dangerLevel;
  const size = useSizeText(profile);
  const colours = profile.colours
    .map(colour => t(`colours.${colour}`))
    .join(', ');
  const mark = isLarva ? null : profile.fieldMark;
  const looks = isLarva
    ? null
    : [size, colours].filter(Boolean).join(' · ') || null;
  const hint = profile.rank ? t('naming.groupHint') : looks;
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[
        styles.option,
        chosen
          ? {borderColor: accentText, backgroundColor: accentSoft}
          : {borderColor: hairline},
      ]}>
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        color={chosen ? accentText : secondary}
      />
      <Fill>
        <Spread>
          <Type variant="strong">{breakable(displayName(profile))}</Type>
          {chance && !chosen && (
            <Type variant="label" tone="secondary">
              {chance}
            </Type>
          )}
        </Spread>
        <SecondName profile={profile} />
        {mark && <FieldMark text={mark} />}
        {!mark && hint && (
          <Type variant="small" tone="secondary">
            {hint}
          </Type>
        )}
        {!profile.rank && canHurt({level}) && <DangerChip level={level} />}
      </Fill>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    gap: 10,
    borderWidth: 1,
    borderRadius: 12,
    padding: 10,
  },
});
