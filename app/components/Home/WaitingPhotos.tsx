import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type InsectReply, UNCERTAIN_BELOW} from '../../../contract';
import {useAction} from '../../common/useAction';
import {breakable} from '../../i18n/breakable';
import {useFormats} from '../../i18n/useFormats';
import {useStack} from '../../navigation/routes';
import type {WaitingObservation} from '../../rules/records';
import {warningFor} from '../../rules/warning';
import {retryPhotos} from '../../store/finds';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {selectStatus, selectWaiting} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {Card, Wrap} from '../../ui/layout';
import {PhotoRow} from '../../ui/PhotoRow';
import {Heading, Type} from '../../ui/Type';
import {DangerChip} from '../Profile/danger';

const SHOWN_AT_FIRST = 3;

function Name({reply}: {reply: InsectReply}): ReactElement {
  const {t} = useTranslation();
  const name = breakable(reply.commonName);
  const isGuess = reply.confidence < UNCERTAIN_BELOW;
  return (
    <Type variant="small">
      {isGuess ? t('result.bestGuess', {name}) : name}
    </Type>
  );
}

const WaitingPhoto = memo(
  ({photo}: {photo: WaitingObservation}): ReactElement => {
    const {t} = useTranslation();
    const formats = useFormats();
    const stack = useStack();
    const status = useStoreValue(state => selectStatus(state, photo));
    const reply = photo.reply?.isInsect ? photo.reply : null;
    const screen = status === 'identified' ? 'Result' : 'Identifying';
    return (
      <PhotoRow
        localPhotoUri={photo.localPhotoUri}
        onPress={() => stack.navigate(screen, {observationId: photo.id})}>
        <Type
          variant="strong"
          tone={status === 'identified' ? 'accentText' : 'text'}>
          {t(`home.status.${status}`)}
        </Type>
        {reply && <Name reply={reply} />}
        <Wrap gap={6}>
          {reply && <DangerChip level={warningFor(reply, reply).level} />}
          <Type variant="caption" tone="secondary">
            {formats.date(photo.takenAt)}
          </Type>
        </Wrap>
      </PhotoRow>
    );
  },
);

export function WaitingPhotos(): ReactElement | null {
  const {t} = useTranslation();
  const photos = useStoreValue(selectWaiting);
  const [showsAll, setShowsAll] = useState(false);
  const dispatch = useStoreDispatch();
  const failed = photos.filter(({status}) => status === 'failed');
  const retryAll = useAction(() =>
    dispatch(retryPhotos(failed.map(({id}) => id))),
  );
  if (photos.length === 0) {
    return null;
  }
  const shown = showsAll ? photos : photos.slice(0, SHOWN_AT_FIRST);
  return (
    <Card>
      <Heading>{t('home.waiting', {count: photos.length})}</Heading>
      {failed.length > 1 && (
        <Button
          kind="secondary"
          label={t('home.retryAll')}
          onPress={retryAll.run}
        />
      )}
      {shown.map(photo => (
        <WaitingPhoto key={photo.id} photo={photo} />
      ))}
      {shown.length < photos.length && (
        <Button
          kind="plain"
          label={t('home.showAll')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
