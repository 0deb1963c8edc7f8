import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {ScreenProps} from '../../navigation/routes';
import type {Observation} from '../../rules/records';
import {Button} from '../../ui/Button';
import {BackBar} from '../../ui/headers';
import {Page, pageStyles} from '../../ui/Page';
import {DeleteSheet} from './DeleteSheet';
import {FavouriteStar} from './FavouriteStar';
import {ObservationCard} from './ObservationCard';
import {SpeciesProfile} from './SpeciesProfile';
import {useSpecies} from './useSpecies';

export function SpeciesScreen({
  route,
  navigation,
}: ScreenProps<'Species'>): ReactElement {
  const {t} = useTranslation();
  const {speciesId, observationId: shownId} = route.params;
  const {species, observations} = useSpecies(speciesId);
  const list = useRef<FlatList<Observation>>(null);
  const [toDelete, setToDelete] = useState<Observation[] | null>(null);

  const show = useCallback(
    ({id}: Observation) => {
      navigation.setParams({observationId: id});
      list.current?.scrollToOffset({offset: 0});
    },
    [navigation],
  );
  // At the foot of the page, so they can follow a change of name.
  const cards = useDeferredValue(
    useMemo(() => ({species, observations}), [species, observations]),
  );

  if (!species) {
    return <Page header={<BackBar />}>{null}</Page>;
  }
  return (
    <Page
      header={
        <BackBar>
          <FavouriteStar species={species} />
        </BackBar>
      }>
      <FlatList
        ref={list}
        data={cards.observations}
        initialNumToRender={3}
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={
          <SpeciesProfile
            species={species}
            shown={
              observations.find(({id}) => id === shownId) ?? observations[0]
            }
            observations={observations}
          />
        }
        renderItem={({item}) => (
          <ObservationCard
            species={cards.species ?? species}
            observation={item}
            onShow={show}
            onDelete={setToDelete}
          />
        )}
        ListFooterComponent={
          <Button
            kind="destructive"
            icon="trash-outline"
            label={t('species.deleteSpecies')}
            onPress={() => setToDelete(observations)}
          />
        }
      />
      {toDelete && (
        <DeleteSheet
          species={species}
          observations={toDelete}
          isWholeSpecies={toDelete.length === observations.length}
          onClose={() => setToDelete(null)}
        />
      )}
    </Page>
  );
}
