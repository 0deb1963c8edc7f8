import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../styles/usePalette';
import {Icon, type IconName} from './Icon';
import {Card, Row} from './layout';
import {Type} from './Type';

interface Props {
  icon: IconName;
  label: string;
  value: string;
}

/** One statistic. Two fit side by side in a `Wrap`. */
export function Figure({icon, label, value}: Props): ReactElement {
  const {accentText} = usePalette();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap={2}
      style={styles.figure}>
      <Row gap={8}>
        <Icon name={icon} size={20} color={accentText} />
        <Type variant="heading">{value}</Type>
      </Row>
      <Type variant="caption" tone="secondary">
        {label}
      </Type>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    paddingVertical: 12,
  },
});
