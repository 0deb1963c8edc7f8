import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type InsectReply,
  type Profile,
  UNCERTAIN_BELOW,
} from '../../../contract';
import {useAction} from '../../common/useAction';
import {useValueWhenShown} from '../../common/useValueWhenShown';
import {breakable} from '../../i18n/breakable';
import {useFormats} from '../../i18n/useFormats';
import {useStack} from '../../navigation/routes';
import {displayName, hasCommonName} from '../../rules/names';
import type {WaitingObservation} from '../../rules/records';
import {thumbnailOf} from '../../rules/subjects';
import {canHurt, warningOfPhoto} from '../../rules/warning';
import {retryPhotos} from '../../store/finds';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {selectStatus, selectWaiting} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {Card, Wrap} from '../../ui/layout';
import {PhotoRow} from '../../ui/PhotoRow';
import {Heading, Type} from '../../ui/Type';
import {SecondName} from '../Profile/SecondName';
import {DangerChip} from '../Warning/DangerChip';

const SHOWN_AT_FIRST = 3;

function Name({
  reply,
  choice,
}: {
  reply: InsectReply;
  choice?: Profile;
}): ReactElement {
  const {t} = useTranslation();
  const named = choice ?? reply;
  const name = breakable(displayName(named));
  const isGuess = !choice && reply.confidence < UNCERTAIN_BELOW;
  return (
    <>
      <Type variant="small">
        {isGuess ? t('result.bestGuess', {name}) : name}
      </Type>
      {!hasCommonName(named) && <SecondName profile={named} />}
    </>
  );
}

const WaitingPhoto = memo(
  ({photo}: {photo: WaitingObservation}): ReactElement => {
    const {t} = useTranslation();
    const formats = useFormats();
    const stack = useStack();
    const status = useStoreValue(state => selectStatus(state, photo));
    const reply = photo.reply?.isInsect ? photo.reply : null;
    const warning = warningOfPhoto(photo);
    const screen = status === 'identified' ? 'Result' : 'Identifying';
    return (
      <PhotoRow
        photo={thumbnailOf(photo)}
        onPress={() => stack.navigate(screen, {observationId: photo.id})}>
        <Type
          variant="strong"
          tone={status === 'identified' ? 'accentText' : 'text'}>
          {t(`home.status.${status}`)}
        </Type>
        {reply && <Name reply={reply} choice={photo.choice} />}
        <Wrap gap={6}>
          {(reply || canHurt(warning)) && <DangerChip level={warning.level} />}
          <Type variant="caption" tone="secondary">
            {formats.dayTaken(photo)}
          </Type>
        </Wrap>
      </PhotoRow>
    );
  },
);

export function WaitingPhotos(): ReactElement | null {
  const {t} = useTranslation();
  const photos = useValueWhenShown(selectWaiting);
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
