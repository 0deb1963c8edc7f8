import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {InsectReply} from '../../../contract';
import {useFormats} from '../../i18n/useFormats';
import {Bar} from '../../ui/Bar';
import {Card, Spread} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';

interface Props {
  reply: InsectReply;
}

export const ConfidenceCard = memo(({reply}: Props): ReactElement => {
  const {t} = useTranslation();
  const formats = useFormats();
  return (
    <Card gap={8}>
      <Spread>
        <Heading>{t('result.confidence')}</Heading>
        <Type variant="strong">{formats.percent(reply.confidence)}</Type>
      </Spread>
      <Bar share={reply.confidence} />
      <Type variant="caption" tone="secondary">
        {t('result.familyConfidence', {
          percent: formats.percent(reply.familyConfidence),
        })}
      </Type>
    </Card>
  );
});
