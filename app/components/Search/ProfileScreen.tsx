import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../contract';
import {useAction} from '../../common/useAction';
import {useRequest} from '../../common/useRequest';
import {type ScreenProps, useStack} from '../../navigation/routes';
import type {AnyPhoto} from '../../rules/records';
import {warningOfSpecies} from '../../rules/warning';
import {fetchProfile} from '../../store/catalogue';
import {useStoreDispatch} from '../../store/hooks';
import {chooseName, renameFind} from '../../store/identifying';
import {Button} from '../../ui/Button';
import {BackBar} from '../../ui/headers';
import {Fill, Row} from '../../ui/layout';
import {Page, PageScroll} from '../../ui/Page';
import {PhotoButton} from '../Photo/PhotoButton';
import {usePhoto} from '../Photo/usePhoto';
import {LearnMore} from '../Profile/LearnMore';
import {Name} from '../Profile/Name';
import {ProfileFacts} from '../Profile/ProfileFacts';
import {DangerBanner} from '../Warning/DangerBanner';
import {DangerNotes} from '../Warning/DangerNotes';
import {Unanswered} from './Unanswered';

function ChooseButton({
  photo,
  profile,
}: {
  photo: AnyPhoto;
  profile: Profile;
}): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const choose = useAction(async () => {
    const observationId = photo.id;
    if (photo.speciesId === null) {
      await dispatch(chooseName(observationId, profile));
      return stack.popTo('Result', {observationId});
    }
    const speciesId = await dispatch(renameFind(observationId, profile));
    stack.popTo('Species', {
      speciesId: speciesId ?? photo.speciesId,
      observationId,
    });
  });
  return (
    <Button
      label={t('naming.choose')}
      busy={choose.busy}
      onPress={choose.run}
    />
  );
}

/** Any species or group of the catalogue, whether or not it is collected. */
export function ProfileScreen({
  route,
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const {scientificName, naming} = route.params;
  const {t} = useTranslation();
  const photo = usePhoto(naming);
  const request = useRequest(
    useCallback(() => fetchProfile(scientificName), [scientificName]),
  );
  const profile = request.answer;
  if (!profile) {
    return (
      <Page header={<BackBar />}>
        <Unanswered {...request} />
      </Page>
    );
  }
  return (
    <Page
      header={<BackBar />}
      footer={photo && <ChooseButton photo={photo} profile={profile} />}>
      <PageScroll>
        <DangerBanner warning={warningOfSpecies(profile)} />
        <Row>
          <Fill gap={0}>
            <Name profile={profile} />
          </Fill>
          {photo && <PhotoButton photo={photo} />}
        </Row>
        <DangerNotes profile={profile} />
        {profile.rank && (
          <Button
            kind="secondary"
            icon="list-outline"
            label={t('search.members')}
            onPress={() =>
              navigation.push('Search', {
                naming,
                group: {within: scientificName, title: profile.commonName},
              })
            }
          />
        )}
        <ProfileFacts profile={profile} />
        <LearnMore profile={profile} />
      </PageScroll>
    </Page>
  );
}
