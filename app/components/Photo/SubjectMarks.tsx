import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {isCloseUp, type Mark} from '../../rules/subjects';
import {canHurt} from '../../rules/warning';
import {OVERLAY} from '../../styles/theme';
import {styleAt} from '../../ui/FramedPhoto';
import {DangerDot} from '../Warning/DangerChip';

/** A white frame for the named insect, and a yellow one for its neighbours. */
export function SubjectMarks({marks}: {marks: Mark[]}): ReactElement {
  return (
    <>
      {marks
        .filter(({box}) => !isCloseUp(box))
        .map(({box, named, dangerLevel}, index) => (
          <View
            key={index}
            testID={named ? 'named-mark' : 'neighbour-mark'}
            style={[styleAt(box), styles.mark, !named && styles.neighbour]}>
            {canHurt({level: dangerLevel}) && (
              <DangerDot level={dangerLevel} style={styles.dot} />
            )}
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    borderWidth: 3,
    borderRadius: 12,
    borderColor: OVERLAY.ink,
    boxShadow: OVERLAY.halo,
    pointerEvents: 'none',
  },
  neighbour: {borderWidth: 4, borderColor: OVERLAY.warning},
  // On the corner, so that it hides nothing of a small animal.
  dot: {margin: -13},
});
