import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {dangerAtStage, type DangerLevel, type Profile} from '../../../contract';
import {displayName} from '../../rules/names';
import type {Warning} from '../../rules/records';
import {isOwnWarning} from '../../rules/warning';
import {Card, Fill, Row} from '../../ui/layout';
import {Type} from '../../ui/Type';
import {InheritedNote} from '../Profile/InheritedNote';
import {DangerDot} from './DangerChip';
import {useCauseWords} from './useCauseWords';

interface LineProps extends PropsWithChildren {
  level: DangerLevel;
  lead: string;
  note?: string | null;
}

function Line({level, lead, note, children}: LineProps): ReactElement {
  return (
    <Row accessible gap={10} style={styles.line}>
      <DangerDot level={level} />
      <Fill style={styles.words}>
        <Type variant="smallStrong">{lead}</Type>
        {note && <Type variant="small">{note}</Type>}
        {children}
      </Fill>
    </Row>
  );
}

function CauseLine({
  warning,
  named,
}: {
  warning: Warning;
  named: Profile;
}): ReactElement {
  const {line, note} = useCauseWords(warning, named);
  return <Line level={warning.level} lead={line} note={note} />;
}

interface Props {
  profile: Profile;
  /** Of the photo, if the lines are about one. */
  warning?: Warning;
  isPlainlyAdult?: boolean;
  /** The level of another animal that can hurt, marked on the photo. */
  neighbour?: DangerLevel;
}

/** The species' own level and note, then whatever raised the warning. */
export function DangerNotes({
  profile,
  warning,
  isPlainlyAdult,
  neighbour,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const own = dangerAtStage(profile, isPlainlyAdult);
  const otherStage = profile.adult && dangerAtStage(profile, !isPlainlyAdult);
  const isRaised = warning && isOwnWarning(warning, profile, isPlainlyAdult);
  if (!own.dangerNote && !otherStage && !isRaised && !neighbour) {
    return null;
  }

  const young = profile.order === 'Lepidoptera' ? 'caterpillar' : 'larva';
  const stageName = (isAdult: boolean): string =>
    t(`danger.stage.${isAdult ? 'adult' : young}`);
  const lead = (name: string, level: DangerLevel): string =>
    t('danger.levelOf', {name, level: t(`danger.level.${level}`)});
  const subject =
    profile.rank && own.dangerLevel !== 'harmless'
      ? t('danger.worstOfGroup')
      : displayName(profile);
  const namesNeighbour = isRaised && warning.cause?.kind === 'neighbour';
  return (
    <Card>
      <Line
        level={own.dangerLevel}
        lead={lead(
          otherStage ? stageName(Boolean(isPlainlyAdult)) : subject,
          own.dangerLevel,
        )}
        note={own.dangerNote}>
        <InheritedNote profile={profile} field="dangerLevel" />
      </Line>
      {isRaised && <CauseLine warning={warning} named={profile} />}
      {neighbour && !namesNeighbour && (
        <Line level={neighbour} lead={t('danger.marked')} />
      )}
      {otherStage && (
        <Line
          level={otherStage.dangerLevel}
          lead={lead(stageName(!isPlainlyAdult), otherStage.dangerLevel)}
          note={otherStage.dangerNote}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  words: {paddingTop: 3},
});
