import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_QUERY_LENGTH} from '../../../contract';
import type {ScreenProps} from '../../navigation/routes';
import {GUTTER} from '../../styles/theme';
import {BackBar} from '../../ui/headers';
import {Fill, Row, Stack} from '../../ui/layout';
import {ListRow} from '../../ui/ListRow';
import {Page, pageStyles} from '../../ui/Page';
import {SearchField} from '../../ui/SearchField';
import {Heading, Type} from '../../ui/Type';
import {PhotoButton} from '../Photo/PhotoButton';
import {usePhoto} from '../Photo/usePhoto';
import {EverydayGroups} from './EverydayGroups';
import {Results} from './Results';

export function SearchScreen({
  route,
  navigation,
}: ScreenProps<'Search'>): ReactElement {
  const {naming, group, q: firstText = ''} = route.params ?? {};
  const {t} = useTranslation();
  const photo = usePhoto(naming);
  const [text, setText] = useState(firstText);
  const q = text.trim().slice(0, MAX_QUERY_LENGTH);

  const profileLink = group?.hasProfile ? (
    <ListRow
      icon="book-outline"
      onPress={() =>
        navigation.push('Profile', {naming, scientificName: group.within})
      }>
      <Type variant="strong">{t('search.aboutGroup')}</Type>
    </ListRow>
  ) : undefined;
  return (
    <Page header={<BackBar />}>
      <Stack gap={8} style={[pageStyles.column, styles.head]}>
        <Row>
          <Fill>
            <Heading variant="heading">
              {group?.title ?? t(naming ? 'naming.title' : 'search.title')}
            </Heading>
          </Fill>
          {photo && <PhotoButton photo={photo} />}
        </Row>
        {!group && (
          <SearchField
            label={t('search.field')}
            value={text}
            onChange={setText}
          />
        )}
      </Stack>
      {group || q ? (
        <Results
          q={q}
          within={group?.within}
          naming={naming}
          header={profileLink}
        />
      ) : (
        <EverydayGroups naming={naming} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({head: {paddingHorizontal: GUTTER}});
