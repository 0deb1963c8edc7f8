import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SORT_ORDERS} from '../../rules/collection';
import {OneOf} from '../../ui/Chip';
import {Sheet} from '../../ui/Sheet';
import type {CollectionView} from './useCollection';

interface Props {
  view: CollectionView;
  onClose(): void;
}

export function SortSheet({view, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={t('collection.sort')} onClose={onClose}>
      <OneOf
        label={t('collection.sort')}
        options={SORT_ORDERS}
        value={view.order}
        labelOf={order => t(`collection.order.${order}`)}
        onChange={order => {
          view.setOrder(order);
          onClose();
        }}
      />
    </Sheet>
  );
}
