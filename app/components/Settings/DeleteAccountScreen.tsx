import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../common/useAction';
import {searchForm} from '../../rules/collection';
import {deleteAccount} from '../../store/deletion';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {
  selectIsCollectionRead,
  selectObservations,
  selectUser,
  selectWaiting,
} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {Field} from '../../ui/Field';
import {FormScroll} from '../../ui/FormScroll';
import {BackBar} from '../../ui/headers';
import {Card} from '../../ui/layout';
import {Page} from '../../ui/Page';
import {Heading, Type} from '../../ui/Type';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const email = useStoreValue(state => selectUser(state)?.email);
  const isCounted = useStoreValue(selectIsCollectionRead);
  const finds = useStoreValue(selectObservations).length;
  const waiting = useStoreValue(selectWaiting).length;
  const [typed, setTyped] = useState('');
  const deletion = useAction(() => dispatch(deleteAccount()));
  const word = t('deleteAccount.word');
  return (
    <Page header={<BackBar />}>
      <FormScroll>
        <Heading variant="title">{t('deleteAccount.title')}</Heading>
        <Card gap={16}>
          {isCounted && (
            <Type variant="strong">
              {t('deleteAccount.finds', {count: finds})}
              {waiting > 0 &&
                ` ${t('deleteAccount.waiting', {count: waiting})}`}
            </Type>
          )}
          <Type>{t('deleteAccount.body', {email})}</Type>
          <Field
            label={t('deleteAccount.prompt', {word})}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoComplete="off"
          />
          <Button
            kind="destructive"
            label={t('deleteAccount.confirm')}
            disabled={
              !isCounted || searchForm(typed).trim() !== searchForm(word)
            }
            busy={deletion.busy}
            onPress={deletion.run}
          />
        </Card>
      </FormScroll>
    </Page>
  );
}
