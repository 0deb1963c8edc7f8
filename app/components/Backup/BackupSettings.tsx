import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../common/useAction';
import {useFormats} from '../../i18n/useFormats';
import {useStack} from '../../navigation/routes';
import {NO_BACKUP} from '../../rules/backup';
import {chooseBackup} from '../../store/backup/choices';
import {
  selectIsBackupBehind,
  selectOwnBackup,
} from '../../store/backup/selectors';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/layout';
import {SwitchRow} from '../../ui/SwitchRow';
import {Type} from '../../ui/Type';
import {LimitNotice} from './LimitNotice';

export function BackupSettings(): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const email = useStoreValue(state => selectUser(state)?.email);
  const {isOn, after, completedAt} =
    useStoreValue(selectOwnBackup) ?? NO_BACKUP;
  const isBehind = useStoreValue(selectIsBackupBehind);
  const {limit, obstacle} = useStoreValue(state => state.backup);
  const choice = useAction((wanted: boolean) => dispatch(chooseBackup(wanted)));
  return (
    <Card>
      <SwitchRow
        label={t('backup.title')}
        hint={t('backup.terms', {email})}
        value={isOn}
        onChange={choice.run}
      />
      <Type variant="small">
        {completedAt
          ? t('backup.last', {time: formats.dateAndTime(completedAt)})
          : t('backup.never')}
      </Type>
      {isBehind && !limit && (
        <Type variant="small" tone="secondary">
          {t(obstacle ? `backup.obstacle.${obstacle}` : 'backup.behind')}
        </Type>
      )}
      {!isOn && after && (
        <Type variant="small" tone="secondary">
          {t('backup.kept')}
        </Type>
      )}
      <LimitNotice />
      <Button
        kind="secondary"
        label={t('backup.all')}
        onPress={() => stack.navigate('Backups')}
      />
    </Card>
  );
}
