import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../common/useAction';
import {openSystemSettings} from '../../services/device/systemSettings';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {updateUser} from '../../store/ledgerAccess';
import {selectUser} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {Notice} from '../../ui/Notice';
import {SwitchRow} from '../../ui/SwitchRow';

interface Props {
  of: 'location' | 'reminders';
  requestAccess(): Promise<boolean>;
}

/** A setting that stays off unless the system allows it too. */
export function ConsentSwitch({of, requestAccess}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const field = `${of}Enabled` as const;
  const enabled = useStoreValue(state => selectUser(state)?.[field] ?? false);
  const [denied, setDenied] = useState(false);
  const change = useAction(async (wanted: boolean) => {
    const allowed = wanted && (await requestAccess());
    setDenied(wanted && !allowed);
    await dispatch(updateUser({[field]: allowed}));
  });
  return (
    <>
      <SwitchRow
        label={t(`settings.${of}`)}
        hint={t(`settings.${of}Hint`)}
        value={enabled}
        onChange={change.run}
      />
      {denied && <Notice isError text={t(`settings.${of}Denied`)} />}
      {denied && openSystemSettings && (
        <Button
          kind="plain"
          label={t('actions.openSettings')}
          onPress={openSystemSettings}
        />
      )}
    </>
  );
}
