import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAction} from '../../common/useAction';
import {useAnnouncement} from '../../common/useAnnouncement';
import {useStack} from '../../navigation/routes';
import type {WaitingObservation} from '../../rules/records';
import {canHurt, warningOfPhoto} from '../../rules/warning';
import {retryPhotos} from '../../store/finds';
import {useStoreDispatch} from '../../store/hooks';
import {Button} from '../../ui/Button';
import {Card, Stack} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';
import {useCauseWords} from '../Warning/useCauseWords';
import {UploadProgress} from './UploadProgress';
import {useDiscard} from './useDiscard';
import type {Delay} from './useProgress';

interface OutcomeProps extends PropsWithChildren {
  title: string;
  body?: string;
}

function Outcome({title, body, children}: OutcomeProps): ReactElement {
  useAnnouncement(`${title} ${body ?? ''}`);
  return (
    <Card>
      <Stack role="alert" gap={6}>
        <Heading variant="heading">{title}</Heading>
        {body && <Type>{body}</Type>}
      </Stack>
      {children}
    </Card>
  );
}

export function Working({photo}: {photo: WaitingObservation}): ReactElement {
  const {t} = useTranslation();
  return (
    <Outcome title={t('identifying.working')}>
      <UploadProgress id={photo.id} />
    </Outcome>
  );
}

interface HeldUpProps {
  photo: WaitingObservation;
  delay: Delay;
}

export function HeldUp({photo, delay}: HeldUpProps): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const {discard} = useDiscard(photo.id);
  return (
    <Outcome
      title={t('home.status.pending')}
      body={t(delay === 'storage' ? 'errors.storage' : `identifying.${delay}`)}>
      <UploadProgress id={photo.id} />
      <Button
        label={t('identifying.another')}
        onPress={() => stack.replace('Capture')}
      />
      <Button kind="plain" label={t('actions.discard')} onPress={discard} />
    </Outcome>
  );
}

export function Failed({photo}: {photo: WaitingObservation}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const retry = useAction(() => dispatch(retryPhotos([photo.id])));
  const {discard} = useDiscard(photo.id);
  return (
    <Outcome
      title={t('home.status.failed')}
      body={t(`identifying.failure.${photo.failure ?? 'server'}`)}>
      <Button label={t('actions.retry')} onPress={retry.run} />
      <Button kind="plain" label={t('actions.discard')} onPress={discard} />
    </Outcome>
  );
}

export function Unrecognised({
  photo,
}: {
  photo: WaitingObservation;
}): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const {discard, retake} = useDiscard(photo.id);
  const warning = warningOfPhoto(photo);
  const {line, note} = useCauseWords(warning);
  return (
    <Outcome
      title={t('home.status.unrecognised')}
      body={
        canHurt(warning)
          ? [line, note, t('safety.noAnswer')].filter(Boolean).join(' ')
          : undefined
      }>
      <Button
        icon="locate-outline"
        label={t('viewer.point')}
        onPress={() => stack.navigate('Viewer', {observationId: photo.id})}
      />
      <Button kind="secondary" label={t('actions.retake')} onPress={retake} />
      <Button kind="plain" label={t('actions.discard')} onPress={discard} />
      <Type variant="small" tone="secondary">
        {t('identifying.tip')}
      </Type>
    </Outcome>
  );
}
