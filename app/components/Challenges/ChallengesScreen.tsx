import {useScrollToTop} from '@react-navigation/native';
import {type ReactElement, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import {useFormats} from '../../i18n/useFormats';
import {compareInstants} from '../../rules/calendar';
import type {Challenge} from '../../rules/records';
import {selectChallenges} from '../../store/selectors';
import {TitleBar} from '../../ui/headers';
import {Stack} from '../../ui/layout';
import {Notice} from '../../ui/Notice';
import {Page, pageStyles} from '../../ui/Page';
import {Heading, Type} from '../../ui/Type';
import {ChallengeCard} from './ChallengeCard';
import {CurrentChallenges} from './CurrentChallenges';

export function ChallengesScreen(): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const challenges = useValueWhenShown(selectChallenges);
  const list = useRef<FlatList<Challenge>>(null);
  useScrollToTop(list);
  const history = useMemo(
    () =>
      Object.values(challenges)
        .filter(({status}) => status !== 'active')
        .sort((a, b) => compareInstants(b.startsAt, a.startsAt)),
    [challenges],
  );
  return (
    <Page inTabs header={<TitleBar title={t('tabs.Challenges')} />}>
      <FlatList
        ref={list}
        data={history}
        tabIndex={0}
        initialNumToRender={4}
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={
          <Stack>
            <CurrentChallenges />
            <Notice icon="eye-outline" text={t('challenges.lookOnly')} />
            <Heading>{t('challenges.history')}</Heading>
          </Stack>
        }
        ListEmptyComponent={
          <Type tone="secondary">{t('challenges.noHistory')}</Type>
        }
        renderItem={({item}) => (
          <ChallengeCard challenge={item} when={formats.date(item.startsAt)} />
        )}
      />
    </Page>
  );
}
