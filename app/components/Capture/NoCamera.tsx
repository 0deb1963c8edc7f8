import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {openSystemSettings} from '../../services/device/systemSettings';
import {Button} from '../../ui/Button';
import {BackBar} from '../../ui/headers';
import {Message} from '../../ui/Message';
import {NoAnswerNotice} from '../../ui/Notice';
import {Page, PageScroll} from '../../ui/Page';
import {IntakeNotice} from './IntakeNotice';
import type {PhotoIntake} from './usePhotoIntake';

interface Props {
  denied: boolean;
  intake: PhotoIntake;
}

export function NoCamera({denied, intake}: Props): ReactElement {
  const {t} = useTranslation();
  const howToAllow = openSystemSettings
    ? 'capture.denied'
    : 'capture.deniedInBrowser';
  return (
    <Page header={<BackBar />}>
      <PageScroll>
        <Message
          icon="camera-outline"
          title={t(denied ? 'capture.deniedTitle' : 'capture.unavailableTitle')}
          body={t(denied ? howToAllow : 'capture.unavailable')}>
          <IntakeNotice intake={intake} />
          <Button
            icon="images-outline"
            label={t('capture.gallery')}
            busy={intake.busy}
            onPress={intake.pick}
          />
          {denied && openSystemSettings && (
            <Button
              kind="secondary"
              label={t('actions.openSettings')}
              onPress={openSystemSettings}
            />
          )}
        </Message>
        <NoAnswerNotice />
      </PageScroll>
    </Page>
  );
}
