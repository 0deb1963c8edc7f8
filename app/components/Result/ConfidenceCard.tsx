import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Candidate, InsectReply} from '../../../contract';
import {useFormats} from '../../i18n/useFormats';
import {Bar} from '../../ui/Bar';
import {Card, Spread} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';

interface Props {
  reply: InsectReply;
  chosen: Candidate;
}

export const ConfidenceCard = memo(({reply, chosen}: Props): ReactElement => {
  const {t} = useTranslation();
  const formats = useFormats();
  return (
    <Card gap={8}>
      <Spread>
        <Heading>{t('result.confidence')}</Heading>
        <Type variant="strong">{formats.percent(chosen.confidence)}</Type>
      </Spread>
      <Bar share={chosen.confidence} />
      {chosen.family === reply.family && (
        <Type variant="caption" tone="secondary">
          {t('result.familyConfidence', {
            percent: formats.percent(reply.familyConfidence),
          })}
        </Type>
      )}
    </Card>
  );
});
