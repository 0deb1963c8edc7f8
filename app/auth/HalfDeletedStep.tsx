import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Session} from '../../contract';
import {useAction} from '../common/useAction';
import {deleteAccountOf} from '../store/deletion';
import {useStoreDispatch} from '../store/hooks';
import {keepHalfDeleted} from '../store/signIn';
import {Button} from '../ui/Button';
import {Heading, Type} from '../ui/Type';

/** Asks again, since others may have gone on using the account meanwhile. */
export function HalfDeletedStep({session}: {session: Session}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const answer = useAction((decide: typeof deleteAccountOf) =>
    dispatch(decide(session)),
  );
  return (
    <>
      <Heading>{t('halfDeleted.title')}</Heading>
      <Type>{t('halfDeleted.body', {email: session.user.email})}</Type>
      <Button
        kind="secondary"
        label={t('halfDeleted.keep')}
        disabled={answer.busy}
        onPress={() => answer.run(keepHalfDeleted)}
      />
      <Button
        kind="destructive"
        label={t('halfDeleted.finish')}
        disabled={answer.busy}
        onPress={() => answer.run(deleteAccountOf)}
      />
    </>
  );
}
