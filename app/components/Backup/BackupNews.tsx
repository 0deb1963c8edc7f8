import type {ReactElement} from 'react';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import {
  selectCanRestore,
  selectIsBackupUndecided,
  selectOwnBackup,
} from '../../store/backup/selectors';
import {Card} from '../../ui/layout';
import {BackupQuestion} from './BackupQuestion';
import {LimitNotice} from './LimitNotice';
import {RestoreOffer} from './RestoreOffer';
import {RestoreProgress} from './RestoreProgress';

/** On Home, whatever about backups needs the user. Mostly that is nothing. */
export function BackupNews(): ReactElement {
  const canRestore = useValueWhenShown(selectCanRestore);
  const isUndecided = useValueWhenShown(selectIsBackupUndecided);
  // A step that empties this device's own backup outdates the offer.
  const lastStep = useValueWhenShown(state => selectOwnBackup(state)?.after);
  return (
    <>
      <RestoreProgress />
      {canRestore && <RestoreOffer key={lastStep} />}
      {isUndecided && (
        <Card>
          <BackupQuestion />
        </Card>
      )}
      <LimitNotice />
    </>
  );
}
