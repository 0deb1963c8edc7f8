import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {emergencyNumberOf} from '../../rules/emergencyNumber';
import {EMERGENCY_SIGNS, EMERGENCY_STEPS} from '../../rules/firstAid';
import {deviceLocales} from '../../services/device/locale';
import {deviceTimeZone} from '../../services/device/timeZone';
import {usePalette} from '../../styles/usePalette';
import {Icon} from '../../ui/Icon';
import {Card, Row} from '../../ui/layout';
import {Heading} from '../../ui/Type';
import {Points} from './Points';

export function EmergencyCard(): ReactElement {
  const {t} = useTranslation();
  const {fill, ink} = usePalette().danger.dangerous;
  const number = emergencyNumberOf(deviceTimeZone(), deviceLocales());
  return (
    <>
      <Row style={[styles.banner, {backgroundColor: fill}]}>
        <Icon name="people" size={28} color={ink} />
        <Heading variant="heading" color={ink}>
          {t('firstAid.getAdult')}
        </Heading>
      </Row>
      <Card gap={8}>
        <Heading tone="error">
          {number
            ? t('firstAid.callNumber', {number})
            : t('firstAid.callYourNumber')}
        </Heading>
        <Points
          texts={EMERGENCY_SIGNS.map(sign => t(`firstAid.signs.${sign}`))}
        />
        <Heading tone="error">{t('firstAid.inEmergency')}</Heading>
        <Points
          texts={EMERGENCY_STEPS.map(step => t(`firstAid.steps.${step}`))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: 16, padding: 16},
});
