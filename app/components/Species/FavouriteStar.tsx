import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {showError} from '../../common/errors';
import {displayName} from '../../rules/names';
import type {Species} from '../../rules/records';
import {useStoreDispatch} from '../../store/hooks';
import {toggleFavourite} from '../../store/species';
import {OVERLAY} from '../../styles/theme';
import {usePalette} from '../../styles/usePalette';
import {IconButton} from '../../ui/IconButton';

interface Props {
  species: Species;
  overPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FavouriteStar({
  species,
  overPhoto,
  style,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const {accent, text} = usePalette();
  const restingColour = overPhoto ? OVERLAY.ink : text;
  return (
    <IconButton
      role="checkbox"
      aria-checked={species.favourite}
      icon={species.favourite ? 'star' : 'star-outline'}
      color={species.favourite ? accent : restingColour}
      label={t('collection.favourite', {name: displayName(species)})}
      style={style}
      onPress={() => dispatch(toggleFavourite(species.id)).catch(showError)}
    />
  );
}
