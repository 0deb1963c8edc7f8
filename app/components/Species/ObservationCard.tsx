import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../i18n/useFormats';
import {standingOf} from '../../rules/names';
import type {Observation, Species, Warning} from '../../rules/records';
import {placeOf} from '../../rules/waiting';
import {isOwnWarning, savedWarning} from '../../rules/warning';
import {IconButton} from '../../ui/IconButton';
import {Card, Wrap} from '../../ui/layout';
import {PhotoRow} from '../../ui/PhotoRow';
import {Type} from '../../ui/Type';
import {StandingLabel} from '../Profile/Name';
import {DangerChip} from '../Warning/DangerChip';
import {useCauseWords} from '../Warning/useCauseWords';

function Raised({
  species,
  warning,
}: {
  species: Species;
  warning: Warning;
}): ReactElement {
  return (
    <Wrap>
      <DangerChip level={warning.level} />
      <Type variant="caption">{useCauseWords(warning, species).line}</Type>
    </Wrap>
  );
}

interface Props {
  species: Species;
  observation: Observation;
  onShow(observation: Observation): void;
  onDelete(observations: Observation[]): void;
}

export const ObservationCard = memo(
  ({species, observation, onShow, onDelete}: Props): ReactElement => {
    const {t} = useTranslation();
    const formats = useFormats();
    const date = formats.dayTaken(observation);
    const place = placeOf(observation);
    const warning = savedWarning(species, observation);
    return (
      <Card gap={8}>
        <PhotoRow
          photo={observation}
          onPress={() => onShow(observation)}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('species.deleteObservation', {date})}
              onPress={() => onDelete([observation])}
            />
          }>
          <Type variant="strong">{date}</Type>
          <Type variant="caption" tone="secondary">
            {place
              ? `${formats.number(place.lat)}° / ${formats.number(place.lng)}°`
              : t('species.noPlace')}
          </Type>
          <StandingLabel standing={standingOf(observation)} />
        </PhotoRow>
        {isOwnWarning(warning, species) && (
          <Raised species={species} warning={warning} />
        )}
      </Card>
    );
  },
);
