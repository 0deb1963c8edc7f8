import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../common/useAction';
import {useStoreDispatch} from '../store/hooks';
import {launch} from '../store/launch';
import {Button} from '../ui/Button';
import {Message} from '../ui/Message';
import {NoAnswerNotice} from '../ui/Notice';
import {Page, PageScroll} from '../ui/Page';

/** Shown in place of an empty collection, which would look like a loss. */
export function UnreadableStorageScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const retry = useAction(() => dispatch(launch()));
  return (
    <Page>
      <PageScroll>
        <Message
          icon="file-tray-outline"
          title={t('errors.unreadableTitle')}
          body={t('errors.unreadableBody')}>
          <Button
            label={t('actions.retry')}
            busy={retry.busy}
            onPress={retry.run}
          />
        </Message>
        <NoAnswerNotice />
      </PageScroll>
    </Page>
  );
}
