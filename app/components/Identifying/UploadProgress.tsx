import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../i18n/useFormats';
import {useStoreValue} from '../../store/hooks';
import {Bar} from '../../ui/Bar';
import {Stack} from '../../ui/layout';
import {Type} from '../../ui/Type';

/** The last bytes count as sent well before they arrive. */
const MOST_SHOWN = 0.99;

/** Nothing, unless this photo is being uploaded. */
export function UploadProgress({id}: {id: string}): ReactElement | null {
  const {t} = useTranslation();
  const {percent} = useFormats();
  const sent = useStoreValue(({queue}) =>
    queue.activeId === id ? queue.sentShare : null,
  );
  if (sent === null) {
    return null;
  }
  const share = Math.min(sent, MOST_SHOWN);
  return (
    <Stack gap={6}>
      <Type variant="small" tone="secondary">
        {t('identifying.sending', {percent: percent(share)})}
      </Type>
      <Bar share={share} />
    </Stack>
  );
}
