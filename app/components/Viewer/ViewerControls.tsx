import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../../common/useAnnouncement';
import {useFormats} from '../../i18n/useFormats';
import {GUTTER, OVERLAY} from '../../styles/theme';
import {Button} from '../../ui/Button';
import {IconButton} from '../../ui/IconButton';
import {Fill, Row, Stack, Wrap} from '../../ui/layout';
import {Notice} from '../../ui/Notice';
import {pageStyles} from '../../ui/Page';
import {Type} from '../../ui/Type';
import type {Pointing} from './usePointing';
import {type Direction, DIRECTIONS, type Steering} from './useSteering';

const ARROWS = {
  left: 'arrow-back',
  up: 'arrow-up',
  down: 'arrow-down',
  right: 'arrow-forward',
} as const;

export function PointingHint({ring}: Pick<Pointing, 'ring'>): ReactElement {
  const {t} = useTranslation();
  const {percent} = useFormats();
  const where = ring
    ? t('viewer.ringAt', {x: percent(ring.x), y: percent(ring.y)})
    : null;
  useAnnouncement(where);
  return (
    <Fill>
      <Type variant="small" color={OVERLAY.ink} maxFontSizeMultiplier={1.5}>
        {t('viewer.hint')}
      </Type>
      <Type role="status" variant="small" style={styles.spoken}>
        {where}
      </Type>
    </Fill>
  );
}

interface Props {
  steering: Steering;
  pointing: Pointing | undefined;
}

export function ViewerControls({steering, pointing}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack gap={8} style={[pageStyles.column, styles.controls]}>
      {pointing?.problem && <Notice isError text={pointing.problem} />}
      <Wrap style={styles.centred}>
        <Row gap={2}>
          <IconButton
            icon="remove"
            label={t('viewer.zoomOut')}
            color={OVERLAY.ink}
            repeatable
            onPress={() => steering.zoomBy(1 / 2)}
          />
          <IconButton
            icon="add"
            label={t('viewer.zoomIn')}
            color={OVERLAY.ink}
            repeatable
            onPress={() => steering.zoomBy(2)}
          />
          {(Object.keys(DIRECTIONS) as Direction[]).map(direction => (
            <IconButton
              key={direction}
              icon={ARROWS[direction]}
              label={t(`viewer.move.${direction}`)}
              color={OVERLAY.ink}
              repeatable
              onPress={() => steering.step(direction)}
            />
          ))}
        </Row>
        {pointing && (
          <Stack style={styles.action}>
            <Button
              label={t('viewer.identify')}
              disabled={!pointing.ring}
              busy={pointing.busy}
              onPress={pointing.identify}
            />
          </Stack>
        )}
      </Wrap>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: GUTTER, paddingVertical: 10},
  spoken: {position: 'absolute', opacity: 0, pointerEvents: 'none'},
  centred: {justifyContent: 'center'},
  action: {flexGrow: 1, flexBasis: 240},
});
