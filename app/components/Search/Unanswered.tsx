import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../common/errors';
import type {Request} from '../../common/useRequest';
import {ApiError} from '../../services/api/ApiError';
import {Button} from '../../ui/Button';
import {Message} from '../../ui/Message';
import {NoAnswerNotice} from '../../ui/Notice';
import {PageScroll} from '../../ui/Page';
import {Skeleton} from '../../ui/Skeleton';

/** Stands in for the encyclopedia while it loads, or can't be reached. */
export function Unanswered({error, retry}: Request<unknown>): ReactElement {
  const {t} = useTranslation();
  if (!error) {
    return (
      <PageScroll>
        <Skeleton of="rows" label={t('search.loading')} />
      </PageScroll>
    );
  }
  const isUnreachable =
    error instanceof ApiError && error.kind === 'unreachable';
  return (
    <PageScroll>
      <Message
        icon="cloud-offline-outline"
        title={t(isUnreachable ? 'search.offline' : 'search.failed')}
        body={describeError(error)}>
        <Button kind="secondary" label={t('actions.retry')} onPress={retry} />
      </Message>
      <NoAnswerNotice />
    </PageScroll>
  );
}
