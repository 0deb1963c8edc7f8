import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {COLOURS, DANGER_LEVELS} from '../../../contract';
import {familiesOf, type Filters} from '../../rules/collection';
import {Button} from '../../ui/Button';
import {ChipButton, chipStyles, OneOf} from '../../ui/Chip';
import {Fill, Row, Stack, Wrap} from '../../ui/layout';
import {Sheet} from '../../ui/Sheet';
import {SwitchRow} from '../../ui/SwitchRow';
import {Heading} from '../../ui/Type';
import {Swatch} from '../Profile/colours';
import {RARITIES, type Rarity} from '../Profile/RarityChip';
import type {CollectionView} from './useCollection';

const FAMILIES_AT_FIRST = 12;

interface AnyOfProps<Value> {
  title: string;
  options: readonly Value[];
  chosen: Value[];
  labelOf(option: Value): string;
  leadingOf?(option: Value): ReactNode;
  onChange(chosen: Value[]): void;
}

function AnyOf<Value extends string>({
  title,
  options,
  chosen,
  labelOf,
  leadingOf,
  onChange,
}: AnyOfProps<Value>): ReactElement {
  const toggle = (option: Value): void =>
    onChange(
      chosen.includes(option)
        ? chosen.filter(other => other !== option)
        : [...chosen, option],
    );
  return (
    <Stack gap={2}>
      <Heading>{title}</Heading>
      <Wrap role="group" aria-label={title} style={chipStyles.choices}>
        {options.map(option => (
          <ChipButton
            key={option}
            role="checkbox"
            label={labelOf(option)}
            leading={leadingOf?.(option)}
            chosen={chosen.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </Wrap>
    </Stack>
  );
}

const swatchOf = (colour: Filters['colours'][number]): ReactElement => (
  <Swatch colour={colour} />
);

interface Props {
  view: CollectionView;
  onClose(): void;
}

export function FilterSheet({view, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {all, filters} = view;
  const set = (fields: Partial<Filters>): void =>
    view.setFilters({...filters, ...fields});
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
        onChange={dangerLevels => set({dangerLevels})}
      />
      <AnyOf
        title={t('profile.family')}
        options={shownFamilies}
        chosen={filters.families}
        labelOf={family => families.get(family) ?? family}
        onChange={chosen => set({families: chosen})}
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
        leadingOf={swatchOf}
        onChange={colours => set({colours})}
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
