import {memo, type ReactElement} from 'react';
import type {Colour} from '../../../contract';
import type {Filters} from '../../rules/collection';
import {ChipButton, chipStyles} from '../../ui/Chip';
import {Stack, Wrap} from '../../ui/layout';
import {Heading} from '../../ui/Type';
import {Swatch} from '../Profile/colours';
import type {CollectionView} from './useCollection';

interface Shared extends Pick<CollectionView, 'setFilters'> {
  field: 'families' | 'colours' | 'dangerLevels';
}

interface OptionProps extends Shared {
  value: string;
  label: string;
  chosen: boolean;
}

// Memoised on plain values, so that a tap redraws one chip rather than forty.
const Option = memo(
  ({field, value, label, chosen, setFilters}: OptionProps): ReactElement => {
    const toggle = (filters: Filters): Filters => {
      const others = filters[field].filter(other => other !== value);
      return {...filters, [field]: chosen ? others : [...others, value]};
    };
    return (
      <ChipButton
        role="checkbox"
        label={label}
        leading={field === 'colours' && <Swatch colour={value as Colour} />}
        chosen={chosen}
        onPress={() => setFilters(toggle)}
      />
    );
  },
);

interface Props<Value> extends Shared {
  title: string;
  options: readonly Value[];
  chosen: Value[];
  labelOf(option: Value): string;
}

/** One filter that takes any number of values. */
export function AnyOf<Value extends string>({
  title,
  options,
  chosen,
  labelOf,
  ...shared
}: Props<Value>): ReactElement {
  return (
    <Stack gap={2}>
      <Heading>{title}</Heading>
      <Wrap role="group" aria-label={title} style={chipStyles.choices}>
        {options.map(value => (
          <Option
            key={value}
            {...shared}
            value={value}
            label={labelOf(value)}
            chosen={chosen.includes(value)}
          />
        ))}
      </Wrap>
    </Stack>
  );
}
