import {memo, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import type {Inherited, Profile} from '../../../contract';
import {knownRarity} from '../../rules/collection';
import {usePalette} from '../../styles/usePalette';
import {Icon, type IconName} from '../../ui/Icon';
import {Card, Row, Stack, Wrap} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';
import {RarityChip} from './RarityChip';
import {SizeComparison} from './size';
import {ColourChip} from './colours';
import {InheritedNote} from './InheritedNote';
import {Whereabouts} from './Whereabouts';

interface FactProps extends PropsWithChildren {
  profile: Profile;
  icon: IconName;
  title: string;
  field?: keyof Inherited;
}

function Fact({
  profile,
  icon,
  title,
  field,
  children,
}: FactProps): ReactElement {
  const {accentText} = usePalette();
  return (
    <Stack gap={6}>
      <Row gap={8}>
        <Icon name={icon} size={18} color={accentText} />
        <Heading>{title}</Heading>
      </Row>
      <InheritedNote profile={profile} field={field} />
      {children}
    </Stack>
  );
}

function Classification({profile}: {profile: Profile}): ReactElement {
  const {t} = useTranslation();
  const isOrder = profile.rank === 'order';
  return (
    <Fact
      profile={profile}
      icon="git-network-outline"
      title={t(isOrder ? 'profile.orderTitle' : 'profile.family')}>
      <Type>{`${profile.familyCommonName} (${profile.family})`}</Type>
      {!isOrder && (
        <Type variant="small" tone="secondary">
          {t('profile.order', {
            name: profile.orderCommonName,
            latin: profile.order,
          })}
        </Type>
      )}
    </Fact>
  );
}

interface Props {
  profile: Profile;
  /** A field mark describes the adult, so it is no help with a larva. */
  isLarva?: boolean;
}

export const ProfileFacts = memo(({profile, isLarva}: Props): ReactElement => {
  const {t} = useTranslation();
  return (
    <Card gap={14}>
      {profile.fieldMark && !isLarva && (
        <>
          <Fact
            profile={profile}
            icon="eye-outline"
            title={t('profile.lookFor')}>
            <Type accessibilityLanguage={profile.profileLanguage}>
              {profile.fieldMark}
            </Type>
          </Fact>
          <Divider />
        </>
      )}
      <Fact
        profile={profile}
        field="description"
        icon="leaf-outline"
        title={t('profile.behaviour')}>
        <Type accessibilityLanguage={profile.profileLanguage}>
          {profile.description}
        </Type>
      </Fact>
      <Divider />
      <Fact
        profile={profile}
        field="avgSizeMm"
        icon="resize-outline"
        title={t('profile.size')}>
        <SizeComparison profile={profile} />
      </Fact>
      <Divider />
      <Fact profile={profile} icon="earth-outline" title={t('profile.habitat')}>
        <Whereabouts profile={profile} />
      </Fact>
      <Divider />
      <Classification profile={profile} />
      {profile.colours.length > 0 && (
        <>
          <Divider />
          <Fact
            profile={profile}
            field="colours"
            icon="color-palette-outline"
            title={t('profile.colours')}>
            <Wrap>
              {profile.colours.map(colour => (
                <ColourChip key={colour} colour={colour} />
              ))}
            </Wrap>
          </Fact>
        </>
      )}
      {!profile.rank && (
        <>
          <Divider />
          <Fact
            profile={profile}
            icon="binoculars-outline"
            title={t('profile.rarity')}>
            <RarityChip rarity={knownRarity(profile)} />
            <Type variant="caption" tone="secondary">
              {t('profile.rarityNote')}
            </Type>
          </Fact>
        </>
      )}
    </Card>
  );
});
