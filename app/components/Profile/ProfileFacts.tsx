import {memo, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import type {Inherited, Profile} from '../../../contract';
import {habitatNames} from '../../rules/habitat';
import {usePalette} from '../../styles/usePalette';
import {Chip} from '../../ui/Chip';
import {Icon, type IconName} from '../../ui/Icon';
import {Card, Row, Stack, Wrap} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';
import {RarityChip} from './RarityChip';
import {SizeComparison} from './size';
import {ColourChip} from './colours';
import {useInheritedNote} from './useInheritedNote';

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
  const note = useInheritedNote(profile, field);
  return (
    <Stack gap={6}>
      <Row gap={8}>
        <Icon name={icon} size={18} color={accentText} />
        <Heading>{title}</Heading>
      </Row>
      {note && (
        <Type variant="caption" tone="secondary">
          {note}
        </Type>
      )}
      {children}
    </Stack>
  );
}

export const ProfileFacts = memo(
  ({profile}: {profile: Profile}): ReactElement => {
    const {t} = useTranslation();
    return (
      <Card gap={14}>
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
        <Fact
          profile={profile}
          field="habitatRegions"
          icon="earth-outline"
          title={t('profile.habitat')}>
          <Wrap>
            {habitatNames(profile.habitatRegions).map(name => (
              <Chip key={name} label={t(`regions.${name}`)} />
            ))}
          </Wrap>
        </Fact>
        <Divider />
        <Fact
          profile={profile}
          icon="git-network-outline"
          title={t('profile.family')}>
          <Type>{`${profile.familyCommonName} (${profile.family})`}</Type>
          <Type variant="small" tone="secondary">
            {t('profile.order', {
              name: profile.orderCommonName,
              latin: profile.order,
            })}
          </Type>
        </Fact>
        <Divider />
        {profile.colours.length > 0 && (
          <>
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
            <Divider />
          </>
        )}
        <Fact profile={profile} icon="eye-outline" title={t('profile.rarity')}>
          <RarityChip rarity={profile.rarity} />
          <Type variant="caption" tone="secondary">
            {t(
              profile.rarityIsEstimate
                ? 'profile.rarityEstimate'
                : 'profile.rarityNote',
            )}
          </Type>
        </Fact>
      </Card>
    );
  },
);
