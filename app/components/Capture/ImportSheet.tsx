import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../common/errors';
import {useStack} from '../../navigation/routes';
import type {ImportReport, KnownPhoto} from '../../store/importing';
import {Button} from '../../ui/Button';
import {Stack} from '../../ui/layout';
import {Sheet} from '../../ui/Sheet';
import {Type} from '../../ui/Type';

interface Props {
  report: ImportReport;
  onAddRepeats(): void;
  onClose(): void;
}

/** Says which of the chosen files were left out, and why. */
export function ImportSheet({
  report: {addedIds, repeats, refused},
  onAddRepeats,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const stack = useStack();
  const leftOut = [
    ...repeats.map(({file}) => ({
      name: file.name,
      reason: t('capture.repeat', {count: repeats.length}),
    })),
    ...refused.map(({file, error}) => ({
      name: file.name,
      reason: describeError(error),
    })),
  ];
  const reasons = [...new Set(leftOut.map(({reason}) => reason))];
  const isLoneRepeat =
    repeats.length === 1 && leftOut.length + addedIds.length === 1;

  const open = ({id, speciesId}: KnownPhoto): void => {
    onClose();
    if (speciesId) {
      stack.replace('Species', {speciesId});
    } else {
      stack.replace('Identifying', {observationId: id});
    }
  };
  const footer = (
    <>
      {isLoneRepeat ? (
        <Button
          label={t('capture.showKnown')}
          onPress={() => open(repeats[0].known)}
        />
      ) : (
        <Button label={t('actions.done')} onPress={onClose} />
      )}
      {repeats.length > 0 && (
        <Button
          kind="secondary"
          label={t('capture.addAgain')}
          onPress={onAddRepeats}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={t('capture.leftOut', {count: leftOut.length})}
      footer={footer}
      onClose={onClose}>
      {addedIds.length > 0 && (
        <Type>{t('capture.added', {count: addedIds.length})}</Type>
      )}
      {reasons.map(reason => (
        <Stack key={reason} gap={2}>
          <Type variant="strong">{reason}</Type>
          <Type variant="small" tone="secondary">
            {leftOut
              .filter(one => one.reason === reason)
              .map(({name}) => name)
              .join(', ')}
          </Type>
        </Stack>
      ))}
    </Sheet>
  );
}
