import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {BackupSummary} from '../../../contract';
import {describeError} from '../../common/errors';
import {type Request, useRequest} from '../../common/useRequest';
import {fetchBackups} from '../../store/backup/choices';
import {selectCanRestore, selectRestore} from '../../store/backup/selectors';
import {useStoreValue} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {BackBar} from '../../ui/headers';
import {Card, Stack, Wrap} from '../../ui/layout';
import {Message} from '../../ui/Message';
import {Page, pageStyles} from '../../ui/Page';
import {Skeleton} from '../../ui/Skeleton';
import {Heading, Type} from '../../ui/Type';
import {BackupFacts} from './BackupFacts';
import {DeleteBackupSheet, RestoreSheet} from './sheets';

interface CardProps {
  backup: BackupSummary;
  onListChanged(): void;
}

function BackupCard({backup, onListChanged}: CardProps): ReactElement {
  const {t} = useTranslation();
  const canRestore = useStoreValue(selectCanRestore) && backup.finds > 0;
  const isBeingRestored = useStoreValue(state => {
    const restore = selectRestore(state);
    return restore?.backupId === backup.id && restore.stage !== 'done';
  });
  // As it stood when it was tapped, since that is what the user confirms.
  const [doomed, setDoomed] = useState<BackupSummary>();
  const [isRestoring, setIsRestoring] = useState(false);
  return (
    <Card>
      <BackupFacts backup={backup} />
      <Wrap>
        {canRestore && (
          <Button
            kind="secondary"
            label={t('restore.action')}
            onPress={() => setIsRestoring(true)}
          />
        )}
        <Button
          kind="destructive"
          label={t('actions.delete')}
          disabled={isBeingRestored}
          onPress={() => setDoomed(backup)}
        />
      </Wrap>
      {isRestoring && (
        <RestoreSheet backup={backup} onClose={() => setIsRestoring(false)} />
      )}
      {doomed && (
        <DeleteBackupSheet
          backup={doomed}
          onListChanged={onListChanged}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </Card>
  );
}

function NoBackups({answer, error, retry}: Request<unknown>): ReactElement {
  const {t} = useTranslation();
  if (error) {
    return (
      <Message icon="cloud-offline-outline" title={describeError(error)}>
        <Button kind="secondary" label={t('actions.retry')} onPress={retry} />
      </Message>
    );
  }
  return answer ? (
    <Message icon="cloud-outline" title={t('backup.none')} />
  ) : (
    <Skeleton of="rows" label={t('backup.loading')} />
  );
}

export function BackupsScreen(): ReactElement {
  const {t} = useTranslation();
  const request = useRequest(fetchBackups);
  const header = (
    <Stack>
      <Heading variant="title">{t('backup.all')}</Heading>
      <Type variant="small" tone="secondary">
        {t('backup.onlyIntoEmpty')}
      </Type>
    </Stack>
  );
  return (
    <Page header={<BackBar />}>
      <FlatList
        tabIndex={0}
        data={request.answer}
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoBackups {...request} />}
        renderItem={({item}) => (
          <BackupCard backup={item} onListChanged={request.retry} />
        )}
      />
    </Page>
  );
}
