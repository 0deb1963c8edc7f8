import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type BackupSummary, STALE_BACKUP} from '../../../contract';
import {describeError, showProblem} from '../../common/errors';
import {useAction} from '../../common/useAction';
import {useStack} from '../../navigation/routes';
import {deleteBackup, restoreBackup} from '../../store/backup/choices';
import {hasCode} from '../../store/backup/job';
import {selectOwnBackup} from '../../store/backup/selectors';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {Sheet} from '../../ui/Sheet';
import {Type} from '../../ui/Type';
import {BackupFacts} from './BackupFacts';

interface Props {
  backup: BackupSummary;
  onClose(): void;
}

interface ConfirmProps extends Props {
  title: string;
  body: string;
  kind: 'main' | 'destructive';
  label: string;
  act(): Promise<void>;
}

function ConfirmSheet({
  backup,
  title,
  body,
  kind,
  label,
  act,
  onClose,
}: ConfirmProps): ReactElement {
  const {t} = useTranslation();
  // Shown in the sheet, which would cover a toast.
  const [problem, setProblem] = useState<string>();
  const confirm = useAction(
    () => act().then(onClose),
    error => setProblem(describeError(error)),
  );
  const footer = (
    <>
      <Button
        kind={kind}
        label={label}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      <Button kind="secondary" label={t('actions.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <BackupFacts backup={backup} />
      <Type>{body}</Type>
      {problem && <Notice isError text={problem} />}
    </Sheet>
  );
}

export function RestoreSheet(props: Props): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  return (
    <ConfirmSheet
      {...props}
      title={t('restore.title')}
      body={t('restore.body')}
      kind="main"
      label={t('restore.action')}
      act={async () => {
        await dispatch(restoreBackup(props.backup));
        stack.navigate('Tabs', {screen: 'Home'}, {pop: true});
      }}
    />
  );
}

export function DeleteBackupSheet({
  onListChanged,
  ...props
}: Props & {onListChanged(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const own = useStoreValue(selectOwnBackup);
  const switchesOff = own?.isOn && own.id === props.backup.id;
  return (
    <ConfirmSheet
      {...props}
      title={t('backup.deleteTitle')}
      body={`${t('backup.deleteBody')} ${switchesOff ? t('backup.deleteOwn') : ''}`.trim()}
      kind="destructive"
      label={t('actions.delete')}
      act={async () => {
        await dispatch(deleteBackup(props.backup)).catch(error => {
          if (!hasCode(error, STALE_BACKUP)) {
            throw error;
          }
          showProblem(t('backup.changed'));
        });
        onListChanged();
      }}
    />
  );
}
