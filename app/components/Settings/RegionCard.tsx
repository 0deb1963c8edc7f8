import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showError} from '../../common/errors';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {updateUser} from '../../store/ledgerAccess';
import {selectHomeRegion} from '../../store/selectors';
import {ListRow} from '../../ui/ListRow';
import {Type} from '../../ui/Type';
import {RegionSheet} from './RegionSheet';

export function RegionCard(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const region = useStoreValue(selectHomeRegion);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow onPress={() => setIsChoosing(true)}>
        <Type variant="strong">{t('region.title')}</Type>
        <Type variant="small" tone="secondary">
          {t(`regions.${region}`)}
        </Type>
      </ListRow>
      {isChoosing && (
        <RegionSheet
          value={region}
          onChange={homeRegion =>
            dispatch(updateUser({homeRegion})).catch(showError)
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
