import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_BACKUP_MEGABYTES} from '../../../contract';
import {useStoreValue} from '../../store/hooks';
import {Notice} from '../../ui/Notice';

export function LimitNotice(): ReactElement | null {
  const {t} = useTranslation();
  const limit = useStoreValue(state => state.backup.limit);
  return (
    limit && (
      <Notice
        isError
        text={t(`backup.limit.${limit}`, {megabytes: MAX_BACKUP_MEGABYTES})}
      />
    )
  );
}
