import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../common/errors';
import {useAction} from '../../common/useAction';
import {chooseBackup} from '../../store/backup/choices';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {selectUser} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {Stack, Wrap} from '../../ui/layout';
import {Notice} from '../../ui/Notice';
import {Heading, Type} from '../../ui/Type';

export function BackupQuestion(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const email = useStoreValue(state => selectUser(state)?.email);
  // Shown in place, since a sheet would cover a toast.
  const [problem, setProblem] = useState<string>();
  const answer = useAction(
    (isOn: boolean) => dispatch(chooseBackup(isOn)),
    error => setProblem(describeError(error)),
  );
  return (
    <Stack gap={8}>
      <Heading>{t('backup.question')}</Heading>
      <Type variant="small" tone="secondary">
        {t('backup.terms', {email})}
      </Type>
      {problem && <Notice isError text={problem} />}
      <Wrap>
        <Button
          kind="secondary"
          label={t('backup.yes')}
          onPress={() => answer.run(true)}
        />
        <Button
          kind="secondary"
          label={t('backup.no')}
          onPress={() => answer.run(false)}
        />
      </Wrap>
    </Stack>
  );
}
