import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../common/useAnnouncement';
import {FirstAidLink} from '../components/FirstAid/FirstAidLink';
import {usePalette} from '../styles/usePalette';
import {Icon, type IconName} from './Icon';
import {Row, Spread} from './layout';
import {Type} from './Type';

interface Props {
  text: string;
  icon?: IconName;
  isError?: boolean;
}

export function Notice({
  text,
  isError,
  icon = isError ? 'alert-circle-outline' : 'information-circle-outline',
}: Props): ReactElement {
  const palette = usePalette();
  const color = isError ? palette.error : palette.text;
  useAnnouncement(isError ? text : null);
  return (
    <Row
      gap={10}
      role={isError ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: palette.fill}]}>
      <Icon name={icon} size={20} color={color} />
      <Type variant="small" color={color}>
        {text}
      </Type>
    </Row>
  );
}

/** For every screen that has no answer to give. */
export function NoAnswerNotice(): ReactElement {
  const {t} = useTranslation();
  const {fill, text} = usePalette();
  return (
    <Spread style={[styles.noAnswer, {backgroundColor: fill}]}>
      <Row gap={10} style={styles.words}>
        <Icon name="hand-left-outline" size={20} />
        <Type variant="small">{t('safety.noAnswer')}</Type>
      </Row>
      <FirstAidLink color={text} />
    </Spread>
  );
}

const styles = StyleSheet.create({
  notice: {alignItems: 'flex-start', borderRadius: 12, padding: 12},
  noAnswer: {borderRadius: 12, paddingHorizontal: 12, paddingVertical: 6},
  words: {flexGrow: 1, flexBasis: 160},
});
