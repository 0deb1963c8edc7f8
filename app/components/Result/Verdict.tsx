import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  type Candidate,
  type InsectReply,
  isWorse,
  UNCERTAIN_BELOW,
} from '../../../contract';
import {useAnnouncement} from '../../common/useAnnouncement';
import {breakable} from '../../i18n/breakable';
import {warningFor} from '../../rules/warning';
import {Stack} from '../../ui/layout';
import {Notice} from '../../ui/Notice';
import {Heading, Type} from '../../ui/Type';
import {DangerBanner, useDangerWords} from '../Profile/danger';
import {SecondName} from '../Profile/SecondName';

interface Props {
  reply: InsectReply;
  chosen: Candidate;
}

function capitalised(phrase: string): string {
  return phrase.charAt(0).toUpperCase() + phrase.slice(1);
}

/** What it is and whether to touch it: the part that needs no scrolling. */
export const Verdict = memo(({reply, chosen}: Props): ReactElement => {
  const {t} = useTranslation();
  const isOwnChoice = chosen !== reply;
  const uncertain = chosen.confidence < UNCERTAIN_BELOW;
  const danger = useDangerWords(chosen, warningFor(reply, chosen), uncertain);

  const isGuess = uncertain && !isOwnChoice;
  const surePart = capitalised(reply.sureGroup?.phrase ?? t('result.anInsect'));
  const title = isGuess ? surePart : chosen.commonName;
  const bestGuess = isGuess && t('result.bestGuess', {name: chosen.commonName});
  const label =
    uncertain && t(isOwnChoice ? 'result.yourChoice' : 'result.uncertain');
  useAnnouncement(
    [label, title, danger.word, danger.advice, bestGuess, danger.why]
      .filter(Boolean)
      .join('. '),
    'high',
  );

  return (
    <>
      <Stack role="alert" gap={10}>
        <Stack gap={0} style={styles.names}>
          {label && (
            <Type variant="label" tone="accentText">
              {label}
            </Type>
          )}
          <Heading variant="title">{breakable(title)}</Heading>
          {bestGuess && <Type variant="strong">{bestGuess}</Type>}
          <SecondName profile={chosen} />
        </Stack>
        <DangerBanner {...danger} />
      </Stack>
      {isWorse(danger.level, 'mild') && (
        <Notice icon="medkit-outline" text={t('safety.stung')} />
      )}
      {reply.lifeStage === 'larva' && <Notice text={t('result.larva')} />}
      {isGuess && (
        <Notice
          icon="bulb-outline"
          text={t(
            isWorse(danger.level, 'mild')
              ? 'result.tipFromAfar'
              : 'identifying.tip',
          )}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({names: {paddingHorizontal: 4}});
