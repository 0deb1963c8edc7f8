import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {BackupSummary} from '../../../contract';
import {useRequest} from '../../common/useRequest';
import {useStack} from '../../navigation/routes';
import {fetchBackups} from '../../store/backup/choices';
import {Button} from '../../ui/Button';
import {Card, Spread} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';
import {BackupFacts} from './BackupFacts';
import {RestoreSheet} from './sheets';

const SHOWN_ON_HOME = 3;
const ASK_AGAIN_MS = 10_000;

export function RestoreOffer(): ReactElement | null {
  const {t} = useTranslation();
  const stack = useStack();
  const {answer = [], error, retry} = useRequest(fetchBackups);
  const [chosen, setChosen] = useState<BackupSummary>();
  useEffect(() => stack.addListener('focus', retry), [stack, retry]);
  useEffect(() => {
    if (error) {
      const timer = setTimeout(retry, ASK_AGAIN_MS);
      return () => clearTimeout(timer);
    }
  }, [error, retry]);

  const backups = answer.filter(({finds}) => finds > 0);
  if (backups.length === 0) {
    return null;
  }
  return (
    <Card>
      <Heading>{t('restore.offer')}</Heading>
      <Type variant="small" tone="secondary">
        {t('restore.offerBody')}
      </Type>
      {backups.slice(0, SHOWN_ON_HOME).map(backup => (
        <Spread key={backup.id}>
          <BackupFacts backup={backup} />
          <Button
            kind="secondary"
            label={t('restore.action')}
            onPress={() => setChosen(backup)}
          />
        </Spread>
      ))}
      {backups.length > SHOWN_ON_HOME && (
        <Button
          kind="plain"
          label={t('backup.all')}
          onPress={() => stack.navigate('Backups')}
        />
      )}
      {chosen && (
        <RestoreSheet backup={chosen} onClose={() => setChosen(undefined)} />
      )}
    </Card>
  );
}
