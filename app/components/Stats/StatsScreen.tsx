import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../i18n/useFormats';
import {useStack} from '../../navigation/routes';
import {displayName} from '../../rules/names';
import {useStoreValue} from '../../store/hooks';
import {selectIsCollectionRead} from '../../store/selectors';
import {Figure} from '../../ui/Figure';
import {TitleBar} from '../../ui/headers';
import {Card, Wrap} from '../../ui/layout';
import {Page, PageScroll} from '../../ui/Page';
import {PhotoRow} from '../../ui/PhotoRow';
import {Skeleton} from '../../ui/Skeleton';
import {Heading, Type} from '../../ui/Type';
import {RarityChip} from '../Profile/RarityChip';
import {SecondName} from '../Profile/SecondName';
import {BadgeChips} from './BadgeChips';
import {useStats} from './useStats';
import {WeeklyChart} from './WeeklyChart';

function Sections(): ReactElement {
  const {t} = useTranslation();
  const {number, percent} = useFormats();
  const stack = useStack();
  const stats = useStats();
  return (
    <>
      <Wrap gap={12}>
        <Figure
          icon="bug-outline"
          label={t('stats.species')}
          value={number(stats.species)}
        />
        <Figure
          icon="camera-outline"
          label={t('stats.observations')}
          value={number(stats.observations)}
        />
        <Figure
          icon="trophy-outline"
          label={t('stats.completed')}
          value={number(stats.completed)}
        />
        <Figure
          icon="pie-chart-outline"
          label={t('stats.successRate')}
          value={stats.successRate === null ? '—' : percent(stats.successRate)}
        />
        <Figure
          icon="flame-outline"
          label={t('stats.streak')}
          value={t('stats.days', {count: stats.streak})}
        />
        <Figure
          icon="medal-outline"
          label={t('stats.bestStreak')}
          value={t('stats.days', {count: stats.bestStreak})}
        />
      </Wrap>
      <WeeklyChart weeks={stats.weeks} />
      <Card>
        <Heading>{t('stats.rarest')}</Heading>
        {stats.rarest.length === 0 && (
          <Type tone="secondary">
            {t(stats.observations > 0 ? 'stats.noRarest' : 'home.empty')}
          </Type>
        )}
        {stats.rarest.map(({species, latest}) => (
          <PhotoRow
            key={species.id}
            photo={latest}
            onPress={() => stack.navigate('Species', {speciesId: species.id})}>
            <Type variant="strong">{displayName(species)}</Type>
            <SecondName profile={species} />
            <RarityChip rarity={species.rarity} />
          </PhotoRow>
        ))}
      </Card>
      <Card>
        <Heading>{t('stats.badges')}</Heading>
        {stats.badges.length > 0 ? (
          <BadgeChips badges={stats.badges} />
        ) : (
          <Type tone="secondary">{t('stats.noBadges')}</Type>
        )}
      </Card>
    </>
  );
}

export function StatsScreen(): ReactElement {
  const {t} = useTranslation();
  const isRead = useStoreValue(selectIsCollectionRead);
  return (
    <Page inTabs header={<TitleBar title={t('tabs.Stats')} />}>
      <PageScroll>
        {isRead ? <Sections /> : <Skeleton of="figures" />}
      </PageScroll>
    </Page>
  );
}
