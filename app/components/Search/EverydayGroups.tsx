import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {EVERYDAY_GROUPS} from '../../../contract';
import {useStack} from '../../navigation/routes';
import {useStoreValue} from '../../store/hooks';
import {ListRow} from '../../ui/ListRow';
import {Notice} from '../../ui/Notice';
import {pageStyles} from '../../ui/Page';
import {Heading, Type} from '../../ui/Type';

export const EverydayGroups = memo(
  ({naming}: {naming: string | undefined}): ReactElement => {
    const {t} = useTranslation();
    const stack = useStack();
    const seemsOnline = useStoreValue(state => state.queue.seemsOnline);
    return (
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.content, styles.list]}>
        {!seemsOnline && (
          <Notice icon="cloud-offline-outline" text={t('search.offline')} />
        )}
        <Heading style={styles.heading}>{t('search.browse')}</Heading>
        {EVERYDAY_GROUPS.map(within => {
          const title = t(`search.groups.${within}`);
          return (
            <ListRow
              key={within}
              onPress={() =>
                stack.push('Search', {naming, group: {within, title}})
              }>
              <Type>{title}</Type>
            </ListRow>
          );
        })}
      </ScrollView>
    );
  },
);

const styles = StyleSheet.create({
  list: {gap: 8},
  heading: {paddingHorizontal: 4},
});
