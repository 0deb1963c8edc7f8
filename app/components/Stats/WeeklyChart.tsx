import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Rect, Text} from 'react-native-svg';
import {useFormats} from '../../i18n/useFormats';
import {CHART_WEEKS, type Week} from '../../rules/stats';
import {FONTS} from '../../styles/theme';
import {usePalette} from '../../styles/usePalette';
import {Card, Spread} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';

const SLOT = 24;
const BAR = 16;
const HEIGHT = 110;
const LABEL_ROOM = 16;
const EMPTY_BAR = 2;

export function WeeklyChart({weeks}: {weeks: Week[]}): ReactElement {
  const {t} = useTranslation();
  const formats = useFormats();
  const palette = usePalette();
  const most = Math.max(1, ...weeks.map(({count}) => count));
  const spoken = weeks
    .map(({start, count}) => `${formats.dayAndMonth(start)}: ${count}`)
    .join(', ');
  return (
    <Card gap={8}>
      <Heading>{t('stats.perWeek')}</Heading>
      <View accessible role="img" aria-label={spoken} style={styles.chart}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${SLOT * CHART_WEEKS} ${HEIGHT}`}>
          {weeks.map(({count}, index) => {
            const height = Math.max(
              EMPTY_BAR,
              (count / most) * (HEIGHT - LABEL_ROOM),
            );
            const middle = (index + 0.5) * SLOT;
            return (
              <G key={index}>
                <Rect
                  x={middle - BAR / 2}
                  y={HEIGHT - height}
                  width={BAR}
                  height={height}
                  rx={Math.min(4, height / 2)}
                  fill={count > 0 ? palette.accent : palette.hairline}
                />
                {count > 0 && (
                  <Text
                    x={middle}
                    y={HEIGHT - height - 4}
                    fill={palette.text}
                    fontFamily={FONTS.regular}
                    fontSize={10}
                    textAnchor="middle">
                    {count}
                  </Text>
                )}
              </G>
            );
          })}
        </Svg>
      </View>
      <Spread aria-hidden>
        {[weeks[0], weeks[CHART_WEEKS - 1]].map(({start}) => (
          <Type key={start.getTime()} variant="caption" tone="secondary">
            {formats.dayAndMonth(start)}
          </Type>
        ))}
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {aspectRatio: (SLOT * CHART_WEEKS) / HEIGHT},
});
