import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HOME_REGIONS, type HomeRegion} from '../../rules/records';
import {OneOf} from '../../ui/Chip';
import {Sheet} from '../../ui/Sheet';
import {Type} from '../../ui/Type';

interface Props {
  value: HomeRegion;
  onChange(region: HomeRegion): void;
  onClose(): void;
}

export function RegionSheet({value, onChange, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={t('region.title')} onClose={onClose}>
      <Type variant="small" tone="secondary">
        {t('region.hint')}
      </Type>
      <OneOf
        label={t('region.title')}
        options={HOME_REGIONS}
        value={value}
        labelOf={region => t(`regions.${region}`)}
        onChange={region => {
          onChange(region);
          onClose();
        }}
      />
    </Sheet>
  );
}
