import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BackupSummary} from '../../../contract';
import {useFormats} from '../../i18n/useFormats';
import {selectOwnBackup} from '../../store/backup/selectors';
import {useStoreValue} from '../../store/hooks';
import {Stack} from '../../ui/layout';
import {Type} from '../../ui/Type';

export function BackupFacts({backup}: {backup: BackupSummary}): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const isOwn = useStoreValue(
    state => selectOwnBackup(state)?.id === backup.id,
  );
  const lines = [
    formats.dateAndTime(backup.updatedAt),
    ...(isOwn ? [t('backup.own')] : []),
    ...(backup.isComplete ? [] : [t('backup.unfinished')]),
  ];
  return (
    <Stack gap={2}>
      <Type variant="strong">{t('backup.finds', {count: backup.finds})}</Type>
      {lines.map(line => (
        <Type key={line} variant="small" tone="secondary">
          {line}
        </Type>
      ))}
    </Stack>
  );
}
