import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLastDefined} from '../../common/useLastDefined';
import type {ScreenProps} from '../../navigation/routes';
import {useStoreValue} from '../../store/hooks';
import {selectWaitingById} from '../../store/selectors';
import {Button} from '../../ui/Button';
import {BackBar} from '../../ui/headers';
import {Page} from '../../ui/Page';
import {useDiscard} from '../Identifying/useDiscard';
import {Answer} from './Answer';
import {SaveButton} from './SaveButton';

export function ResultScreen({route}: ScreenProps<'Result'>): ReactElement {
  const {observationId} = route.params;
  const {t} = useTranslation();
  const photo = useLastDefined(
    useStoreValue(state => selectWaitingById(state, observationId)),
  );
  const {discard, retake} = useDiscard(observationId);

  if (!photo?.reply?.isInsect) {
    return <Page header={<BackBar />}>{null}</Page>;
  }
  return (
    <Page
      header={
        <BackBar>
          <Button kind="plain" label={t('actions.retake')} onPress={retake} />
          <Button kind="plain" label={t('actions.discard')} onPress={discard} />
        </BackBar>
      }
      footer={<SaveButton observationId={observationId} />}>
      <Answer photo={photo} reply={photo.reply} />
    </Page>
  );
}
