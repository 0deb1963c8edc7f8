import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../../styles/usePalette';
import {Icon} from '../../ui/Icon';
import {Row} from '../../ui/layout';
import {Type} from '../../ui/Type';

/** One thing to check in the photo. */
export function FieldMark({text}: {text: string}): ReactElement {
  const {accentText} = usePalette();
  return (
    <Row gap={6} style={styles.mark}>
      <Icon name="eye-outline" size={18} color={accentText} />
      <Type variant="small">{text}</Type>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: {alignItems: 'flex-start', paddingTop: 2},
});
