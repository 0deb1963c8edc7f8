import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../ui/layout';
import {Type} from '../../ui/Type';

interface Props {
  texts: string[];
  isNumbered?: boolean;
}

export function Points({texts, isNumbered}: Props): ReactElement {
  return (
    <Stack role="list" gap={isNumbered ? 10 : 4}>
      {texts.map((text, index) => (
        <Row key={text} role="listitem" gap={8} style={styles.point}>
          <Type
            aria-hidden={!isNumbered}
            tone="accentText"
            style={styles.marker}>
            {isNumbered ? `${index + 1}.` : '•'}
          </Type>
          <Type>{text}</Type>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  point: {alignItems: 'flex-start'},
  marker: {flexShrink: 0, fontVariant: ['tabular-nums']},
});
