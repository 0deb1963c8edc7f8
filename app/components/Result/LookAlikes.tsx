import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Candidate, InsectReply} from '../../../contract';
import {useFormats} from '../../i18n/useFormats';
import {candidatesOf} from '../../rules/warning';
import {usePalette} from '../../styles/usePalette';
import {Card, Fill, Row, Stack, Wrap} from '../../ui/layout';
import {Tappable} from '../../ui/Tappable';
import {Heading, Type} from '../../ui/Type';
import {DangerChip} from '../Profile/danger';
import {SecondName} from '../Profile/SecondName';
import {useSizeText} from '../Profile/size';
import {ColourChip} from '../Profile/colours';

interface LookAlikeProps {
  candidate: Candidate;
  onPress(): void;
}

function LookAlike({candidate, onPress}: LookAlikeProps): ReactElement {
  const formats = useFormats();
  const {hairline} = usePalette();
  return (
    <Tappable
      onPress={onPress}
      style={[styles.option, {borderColor: hairline}]}>
      <Row style={styles.names}>
        <Fill gap={0}>
          <Type variant="strong">{candidate.commonName}</Type>
          <SecondName profile={candidate} />
          <Type variant="small" tone="secondary">
            {useSizeText(candidate)}
          </Type>
        </Fill>
        <Type variant="label" tone="secondary">
          {formats.percent(candidate.confidence)}
        </Type>
      </Row>
      <Wrap gap={6}>
        <DangerChip level={candidate.dangerLevel} />
        {candidate.colours.map(colour => (
          <ColourChip key={colour} colour={colour} />
        ))}
      </Wrap>
    </Tappable>
  );
}

interface Props {
  reply: InsectReply;
  choice: number;
  onChoose(choice: number): void;
}

export const LookAlikes = memo(
  ({reply, choice, onChoose}: Props): ReactElement | null => {
    const {t} = useTranslation();
    if (reply.alternatives.length === 0) {
      return null;
    }
    return (
      <Card gap={10}>
        <Stack gap={2}>
          <Heading>{t('result.lookAlikes')}</Heading>
          <Type variant="caption" tone="secondary">
            {t('result.lookAlikesHint')}
          </Type>
        </Stack>
        {candidatesOf(reply).map(
          (candidate, index) =>
            index !== choice && (
              <LookAlike
                key={candidate.scientificName}
                candidate={candidate}
                onPress={() => onChoose(index)}
              />
            ),
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  option: {gap: 8, borderWidth: 1, borderRadius: 12, padding: 12},
  names: {alignItems: 'flex-start'},
});
