import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {showError} from '../../common/errors';
import {useAction} from '../../common/useAction';
import {useRemote} from '../../common/useRemote';
import {useStack} from '../../navigation/routes';
import {
  REMINDERS_SUPPORTED,
  requestReminderAccess,
} from '../../notifications/reminders';
import {THEMES} from '../../rules/records';
import {requestLocationAccess} from '../../services/device/location';
import {signOut} from '../../store/account';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {changeAppearance} from '../../store/preferences';
import {selectUser} from '../../store/selectors';
import {fetchHealth} from '../../store/species';
import {Button} from '../../ui/Button';
import {OneOf} from '../../ui/Chip';
import {BackBar} from '../../ui/headers';
import {Card} from '../../ui/layout';
import {Notice} from '../../ui/Notice';
import {Page, PageScroll} from '../../ui/Page';
import {Heading, Type} from '../../ui/Type';
import {BackupSettings} from '../Backup/BackupSettings';
import {ConsentSwitch} from './ConsentSwitch';
import {LanguageChoice} from './LanguageChoice';
import {RegionCard} from './RegionCard';

function AppearanceCard(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  return (
    <Card gap={6}>
      <Heading>{t('settings.language')}</Heading>
      <LanguageChoice />
      <Heading>{t('settings.theme')}</Heading>
      <OneOf
        label={t('settings.theme')}
        options={THEMES}
        value={useStoreValue(state => state.appearance.theme)}
        labelOf={theme => t(`settings.themes.${theme}`)}
        onChange={theme => dispatch(changeAppearance({theme})).catch(showError)}
      />
    </Card>
  );
}

function ConsentCard(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <ConsentSwitch of="location" requestAccess={requestLocationAccess} />
      <Divider />
      {REMINDERS_SUPPORTED ? (
        <ConsentSwitch of="reminders" requestAccess={requestReminderAccess} />
      ) : (
        <Type variant="caption" tone="secondary">
          {t('settings.remindersPhoneOnly')}
        </Type>
      )}
    </Card>
  );
}

function AccountCard(): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const email = useStoreValue(state => selectUser(state)?.email);
  const leave = useAction(() => dispatch(signOut()));
  return (
    <Card>
      <Heading>{t('settings.account')}</Heading>
      <Type>{email}</Type>
      <Type variant="small" tone="secondary">
        {t('settings.keptOnDevice')}
      </Type>
      <Button
        kind="secondary"
        label={t('settings.signOut')}
        onPress={leave.run}
      />
      <Button
        kind="destructive"
        label={t('deleteAccount.title')}
        onPress={() => stack.navigate('DeleteAccount')}
      />
    </Card>
  );
}

function AboutCard(): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const health = useRemote(fetchHealth);
  return (
    <Card>
      <Heading>{t('settings.about')}</Heading>
      {health && (
        <Type variant="small">
          {t('settings.model', {model: health.model})}
        </Type>
      )}
      {health?.standInReason && (
        <Notice
          text={`${t('settings.standIn')}\n${t('settings.standInReason', {reason: health.standInReason})}`}
        />
      )}
      <Type variant="small" tone="secondary">
        {t('settings.disclaimer')}
      </Type>
      <Button
        kind="secondary"
        label={t('credits.title')}
        onPress={() => stack.navigate('Credits')}
      />
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Page header={<BackBar />}>
      <PageScroll>
        <Heading variant="title">{t('settings.title')}</Heading>
        <AppearanceCard />
        <RegionCard />
        <ConsentCard />
        <BackupSettings />
        <AccountCard />
        <AboutCard />
      </PageScroll>
    </Page>
  );
}
