import type {ParseKeys} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {templateOf} from '../../rules/challengeTemplates';
import type {Challenge} from '../../rules/records';
import {usePalette} from '../../styles/usePalette';
import {Bar} from '../../ui/Bar';
import {Icon} from '../../ui/Icon';
import {Card, Row, Spread} from '../../ui/layout';
import {Type} from '../../ui/Type';

const STATUS_ICONS = {
  active: 'ellipse-outline',
  completed: 'checkmark-circle',
  expired: 'close-circle-outline',
} as const;

type TitleKey = ParseKeys & `challengeTitles.${string}`;

interface Props {
  challenge: Challenge;
  /** The time left, or the date of a past one. */
  when: string;
  showsProgress?: boolean;
}

export function ChallengeCard({
  challenge,
  when,
  showsProgress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {period, status, points} = challenge;
  const {kind, target} = templateOf(challenge);
  const isCompleted = status === 'completed';
  const ink = isCompleted ? palette.danger.harmless.ink : palette.secondary;
  return (
    <Card accessible gap={6}>
      <Spread>
        <Type variant="label" tone="secondary">
          {t(`challenges.period.${period}`)}
        </Type>
        {status !== 'expired' && (
          <Type variant="label" tone="accentText">
            {t('challenges.points', {count: points})}
          </Type>
        )}
      </Spread>
      <Type variant="strong">{t(`challengeTitles.${target}` as TitleKey)}</Type>
      {kind === 'colour' && status === 'active' && (
        <Type variant="caption" tone="secondary">
          {t('challenges.colourRule')}
        </Type>
      )}
      {showsProgress && <Bar share={Number(isCompleted)} color={ink} />}
      <Spread>
        <Row gap={4}>
          <Icon name={STATUS_ICONS[status]} size={15} color={ink} />
          <Type variant="caption" color={ink}>
            {t(`challenges.status.${status}`)}
          </Type>
        </Row>
        <Type variant="caption" tone="secondary">
          {when}
        </Type>
      </Spread>
    </Card>
  );
}
