import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  dangerAtStage,
  type InsectReply,
  UNCERTAIN_BELOW,
} from '../../../contract';
import {useAnnouncement} from '../../common/useAnnouncement';
import {breakable} from '../../i18n/breakable';
import {capitalised, displayName, hasCommonName} from '../../rules/names';
import type {WaitingObservation} from '../../rules/records';
import {neighbourLevelOf} from '../../rules/subjects';
import {isSafeToTouch, warningOfPhoto} from '../../rules/warning';
import {ChipButton} from '../../ui/Chip';
import {Wrap} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';
import {PhotoAndName} from '../Photo/PhotoAndName';
import {Name} from '../Profile/Name';
import {DangerBanner, type Ease, useAdvice} from '../Warning/DangerBanner';
import {DangerNotes} from '../Warning/DangerNotes';

interface Props {
  photo: WaitingObservation;
  reply: InsectReply;
  onCompare(): void;
}

/** Whether to touch it and what it is: the part that needs no scrolling. */
export const Verdict = memo(
  ({photo, reply, onCompare}: Props): ReactElement => {
    const {t} = useTranslation();
    const {choice} = photo;
    const {cannotHurtChance, isPlainlyAdult} = reply;
    const named = choice ?? reply;
    const warning = warningOfPhoto(photo);
    const {dangerNote} = dangerAtStage(named, isPlainlyAdult);
    let ease: Ease = 'probably';
    if (
      isSafeToTouch(warning, {cannotHurtChance, namedByUser: Boolean(choice)})
    ) {
      // A note may have its own reason to leave the insect alone.
      ease = dangerNote ? 'look' : 'touch';
    }

    const isGuess = !choice && reply.confidence < UNCERTAIN_BELOW;
    const label = choice
      ? t('naming.standing.chosen')
      : isGuess && t('result.uncertain');
    const title = isGuess
      ? capitalised(reply.sureGroup?.phrase ?? t('result.anInsect'))
      : displayName(named);
    const {commonName, scientificName, phrase} = reply;
    const saysMore =
      !hasCommonName(reply) && phrase && capitalised(phrase) !== title;
    const bestGuess =
      isGuess &&
      t('result.bestGuess', {
        name: saysMore ? `${phrase} (${scientificName})` : commonName,
      });
    const advice = useAdvice(warning.level, ease);
    useAnnouncement(
      [
        t(`danger.level.${warning.level}`),
        advice,
        label,
        title,
        bestGuess,
        dangerNote,
      ]
        .filter(Boolean)
        .join('. '),
      'high',
    );

    return (
      <>
        <DangerBanner
          warning={warning}
          ease={ease}
          profile={named}
          isPlainlyAdult={isPlainlyAdult}
        />
        <PhotoAndName photo={photo}>
          {label && (
            <Type variant="label" tone="accentText">
              {label}
            </Type>
          )}
          {bestGuess ? (
            <>
              <Heading variant="title">{breakable(title)}</Heading>
              <Type variant="strong">{bestGuess}</Type>
              <Wrap>
                <ChipButton
                  icon="arrow-down"
                  label={t('result.compare')}
                  onPress={onCompare}
                />
              </Wrap>
            </>
          ) : (
            <Name profile={named} />
          )}
        </PhotoAndName>
        <DangerNotes
          profile={named}
          warning={warning}
          isPlainlyAdult={isPlainlyAdult}
          neighbour={neighbourLevelOf(reply)}
        />
      </>
    );
  },
);
