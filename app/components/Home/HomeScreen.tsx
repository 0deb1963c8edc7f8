import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../common/useNow';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import {useFormats} from '../../i18n/useFormats';
import {useStack} from '../../navigation/routes';
import {currentStreak} from '../../rules/streak';
import {
  selectIsCollectionEmpty,
  selectStreak,
  selectUser,
} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {Figure} from '../../ui/Figure';
import {TitleBar} from '../../ui/headers';
import {IconButton} from '../../ui/IconButton';
import {Card, Spread, Wrap} from '../../ui/layout';
import {Logo} from '../../ui/Logo';
import {Page, PageScroll} from '../../ui/Page';
import {Heading, Type} from '../../ui/Type';
import {BackupNews} from '../Backup/BackupNews';
import {CurrentChallenges} from '../Challenges/CurrentChallenges';
import {FirstAidLink} from '../FirstAid/FirstAidLink';
import {WaitingPhotos} from './WaitingPhotos';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const stack = useStack();
  const now = useNow();
  const points = useValueWhenShown(state => selectUser(state)?.points ?? 0);
  const streak = currentStreak(useValueWhenShown(selectStreak), now);
  const isEmpty = useValueWhenShown(selectIsCollectionEmpty);

  const header = (
    <TitleBar title={t('appName')} leading={<Logo size={28} />}>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => stack.navigate('Settings')}
      />
    </TitleBar>
  );
  return (
    <Page inTabs header={header}>
      <PageScroll>
        <Card>
          <Heading variant="title">{t('home.headline')}</Heading>
          {isEmpty && <Type tone="secondary">{t('home.empty')}</Type>}
          <Button
            icon="camera"
            label={t('tabs.Identify')}
            onPress={() => stack.navigate('Capture')}
          />
          <Spread>
            <Type variant="small" tone="secondary">
              {t('safety.stung')}
            </Type>
            <FirstAidLink />
          </Spread>
        </Card>
        <WaitingPhotos />
        <BackupNews />
        <Wrap gap={12}>
          <Figure
            icon="sparkles-outline"
            label={t('stats.points')}
            value={formats.number(points)}
          />
          <Figure
            icon="flame-outline"
            label={t('stats.streak')}
            value={t('stats.days', {count: streak})}
          />
        </Wrap>
        <CurrentChallenges />
      </PageScroll>
    </Page>
  );
}
