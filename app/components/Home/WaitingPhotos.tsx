import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../i18n/useFormats';
import {useStack} from '../../navigation/routes';
import type {WaitingObservation} from '../../rules/records';
import {useStoreValue} from '../../store/hooks';
import {selectStatus, selectWaiting} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/layout';
import {PhotoRow} from '../../ui/PhotoRow';
import {Heading, Type} from '../../ui/Type';

const SHOWN_AT_FIRST = 3;

const WaitingPhoto = memo(
  ({photo}: {photo: WaitingObservation}): ReactElement => {
    const {t} = useTranslation();
    const formats = useFormats();
    const stack = useStack();
    const status = useStoreValue(state => selectStatus(state, photo));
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
        <Type variant="caption" tone="secondary">
          {formats.date(photo.takenAt)}
        </Type>
      </PhotoRow>
    );
  },
);

export function WaitingPhotos(): ReactElement | null {
  const {t} = useTranslation();
  const photos = useStoreValue(selectWaiting);
  const [showsAll, setShowsAll] = useState(false);
  if (photos.length === 0) {
    return null;
  }
  const shown = showsAll ? photos : photos.slice(0, SHOWN_AT_FIRST);
  return (
    <Card>
      <Heading>{t('home.waiting', {count: photos.length})}</Heading>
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
