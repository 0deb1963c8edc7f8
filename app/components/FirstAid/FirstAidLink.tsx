import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStack} from '../../navigation/routes';
import {type FirstAidClues, firstAidKindsOf} from '../../rules/firstAid';
import {usePalette} from '../../styles/usePalette';
import {Icon} from '../../ui/Icon';
import {Tappable} from '../../ui/Tappable';
import {Type} from '../../ui/Type';

interface Props extends FirstAidClues {
  /** For a link on a fill that is not a surface, such as a warning. */
  color?: string;
}

/** Opens first aid at the kinds that the clues imply. */
export function FirstAidLink({color, ...clues}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useStack();
  const {accentText} = usePalette();
  const ink = color ?? accentText;
  return (
    <Tappable
      onPress={() =>
        navigation.navigate('FirstAid', {kinds: firstAidKindsOf(clues)})
      }
      style={styles.link}>
      <Icon name="medkit-outline" size={20} color={ink} />
      <Type variant="strong" color={ink} style={styles.label}>
        {t('firstAid.title')}
      </Type>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
  },
  label: {textDecorationLine: 'underline'},
});
