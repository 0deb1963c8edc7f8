import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../contract';
import {breakable} from '../../i18n/breakable';
import {displayName, type Standing} from '../../rules/names';
import {Heading, Type} from '../../ui/Type';
import {SecondName} from './SecondName';

/** Says so where a name is only a guess, or is the user's own. */
export function StandingLabel({
  standing,
}: {
  standing: Standing;
}): ReactElement | null {
  const {t} = useTranslation();
  return standing === 'sure' ? null : (
    <Type
      variant="caption"
      tone={standing === 'guess' ? 'accentText' : 'secondary'}>
      {t(`naming.standing.${standing}`)}
    </Type>
  );
}

/** The title of a page about a species or a group. */
export function Name({profile}: {profile: Profile}): ReactElement {
  return (
    <>
      <Heading variant="title">{breakable(displayName(profile))}</Heading>
      <SecondName profile={profile} />
    </>
  );
}
