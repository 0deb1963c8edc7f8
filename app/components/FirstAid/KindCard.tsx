import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FIRST_AID_STEPS, type FirstAidKind} from '../../rules/firstAid';
import {Icon} from '../../ui/Icon';
import {Card} from '../../ui/layout';
import {Tappable} from '../../ui/Tappable';
import {Type} from '../../ui/Type';
import {Points} from './Points';

interface Props {
  kind: FirstAidKind;
  startsOpen: boolean;
}

export function KindCard({kind, startsOpen}: Props): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(startsOpen);
  return (
    <Card gap={0} style={[styles.card, isOpen && styles.open]}>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.head}>
        <Type variant="strong">{t(`firstAid.kinds.${kind}`)}</Type>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {isOpen && (
        <Points
          isNumbered
          texts={FIRST_AID_STEPS[kind].map(step => t(`firstAid.steps.${step}`))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 0, paddingBottom: 0},
  open: {paddingBottom: 16},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 14,
  },
});
