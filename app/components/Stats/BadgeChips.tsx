import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BADGE_RULES} from '../../rules/badges';
import type {Badge} from '../../rules/records';
import {usePalette} from '../../styles/usePalette';
import {Chip} from '../../ui/Chip';
import {Wrap} from '../../ui/layout';

export function BadgeChips({badges}: {badges: Badge[]}): ReactElement {
  const {t} = useTranslation();
  const {accentSoft, accentText} = usePalette();
  const earned = BADGE_RULES.filter(rule =>
    badges.some(({code}) => code === rule.code),
  );
  return (
    <Wrap>
      {earned.map(({code, measure, count}) => (
        <Chip
          key={code}
          icon="ribbon"
          label={t(`badges.${measure}`, {count})}
          tint={{fill: accentSoft, ink: accentText}}
        />
      ))}
    </Wrap>
  );
}
