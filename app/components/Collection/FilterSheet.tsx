import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {COLOURS, DANGER_LEVELS} from '../../../contract';
import {familiesOf, type Filters} from '../../rules/collection';
import {Button} from '../../ui/Button';
import {OneOf} from '../../ui/Chip';
import {Fill, Row, Stack} from '../../ui/layout';
import {Sheet} from '../../ui/Sheet';
import {SwitchRow} from '../../ui/SwitchRow';
import {Heading} from '../../ui/Type';
import {RARITIES, type Rarity} from '../Profile/RarityChip';
import {AnyOf} from './AnyOf';
import type {CollectionView} from './useCollection';

const FAMILIES_AT_FIRST = 12;

interface Props {
  view: CollectionView;
  onClose(): void;
}

export function FilterSheet({view, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {all, filters, setFilters} = view;
  const set = (fields: Partial<Filters>): void =>
    setFilters({...filters, ...fields});
  const families = useMemo(() => familiesOf(all), [all]);
  const [showsAll, setShowsAll] = useState(false);
  const shownFamilies = [...families.keys()].filter(
    (family, index) =>
      showsAll ||
      index < FAMILIES_AT_FIRST ||
      filters.families.includes(family),
  );

  const footer = (
    <Row>
      <Fill>
        <Button
          kind="secondary"
          label={t('actions.clear')}
          onPress={view.clear}
        />
      </Fill>
      <Fill>
        <Button label={t('actions.done')} onPress={onClose} />
      </Fill>
    </Row>
  );
  return (
    <Sheet title={t('collection.filter')} footer={footer} onClose={onClose}>
      <SwitchRow
        label={t('collection.favouritesOnly')}
        value={filters.favouritesOnly}
        onChange={favouritesOnly => set({favouritesOnly})}
      />
      <SwitchRow
        label={t('collection.hasLocation')}
        value={filters.hasLocation}
        onChange={hasLocation => set({hasLocation})}
      />
      <AnyOf
        title={t('danger.label')}
        options={DANGER_LEVELS}
        chosen={filters.dangerLevels}
        labelOf={level => t(`danger.level.${level}`)}
        field="dangerLevels"
        setFilters={setFilters}
      />
      <AnyOf
        title={t('profile.family')}
        options={shownFamilies}
        chosen={filters.families}
        labelOf={family => families.get(family) ?? family}
        field="families"
        setFilters={setFilters}
      />
      {shownFamilies.length < families.size && (
        <Button
          kind="plain"
          label={t('home.showAll')}
          onPress={() => setShowsAll(true)}
        />
      )}
      <AnyOf
        title={t('profile.colours')}
        options={COLOURS}
        chosen={filters.colours}
        labelOf={colour => t(`colours.${colour}`)}
        field="colours"
        setFilters={setFilters}
      />
      <Stack gap={2}>
        <Heading>{t('collection.minRarity')}</Heading>
        <OneOf
          label={t('collection.minRarity')}
          options={RARITIES}
          value={filters.minRarity as Rarity}
          labelOf={rarity =>
            t(rarity === 1 ? 'collection.anyRarity' : `rarity.level${rarity}`)
          }
          onChange={minRarity => set({minRarity})}
        />
      </Stack>
    </Sheet>
  );
}
