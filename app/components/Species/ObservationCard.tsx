import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {UNCERTAIN_BELOW} from '../../../contract';
import {useFormats} from '../../i18n/useFormats';
import type {Observation, Species} from '../../rules/records';
import {placeOf} from '../../rules/waiting';
import {savedWarning} from '../../rules/warning';
import {IconButton} from '../../ui/IconButton';
import {Card, Wrap} from '../../ui/layout';
import {PhotoRow} from '../../ui/PhotoRow';
import {Type} from '../../ui/Type';
import {DangerChip} from '../Profile/danger';

interface Props {
  species: Species;
  observation: Observation;
  onShow(): void;
  onDelete(): void;
}

export function ObservationCard({
  species,
  observation,
  onShow,
  onDelete,
}: Props): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const date = formats.date(observation.takenAt);
  const place = placeOf(observation);
  const {level, reason} = savedWarning(species, observation);
  return (
    <Card gap={8}>
      <PhotoRow
        localPhotoUri={observation.localPhotoUri}
        onPress={onShow}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t('species.deleteObservation', {date})}
            onPress={onDelete}
          />
        }>
        <Type variant="strong">{date}</Type>
        <Type variant="caption" tone="secondary">
          {place
            ? `${formats.number(place.lat)}° / ${formats.number(place.lng)}°`
            : t('species.noPlace')}
        </Type>
        {observation.confidence < UNCERTAIN_BELOW && (
          <Type variant="caption" tone="accentText">
            {t('result.uncertain')}
          </Type>
        )}
      </PhotoRow>
      {level !== species.dangerLevel && (
        <Wrap>
          <DangerChip level={level} />
          <Type variant="caption">
            {reason
              ? t('danger.couldBe', {phrase: reason.phrase})
              : t('danger.unclear')}
          </Type>
        </Wrap>
      )}
    </Card>
  );
}
