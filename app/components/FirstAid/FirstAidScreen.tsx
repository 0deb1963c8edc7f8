import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../navigation/routes';
import {FIRST_AID_KINDS} from '../../rules/firstAid';
import {BackBar} from '../../ui/headers';
import {Page, PageScroll} from '../../ui/Page';
import {Heading, Type} from '../../ui/Type';
import {EmergencyCard} from './EmergencyCard';
import {KindCard} from './KindCard';

/** Reads neither the store nor the server, so it opens whatever has failed. */
export function FirstAidScreen({route}: ScreenProps<'FirstAid'>): ReactElement {
  const {t} = useTranslation();
  const opened = route.params?.kinds ?? ['general'];
  return (
    <Page header={<BackBar />}>
      <PageScroll>
        <Heading variant="title">{t('firstAid.title')}</Heading>
        <EmergencyCard />
        <Heading variant="heading">{t('firstAid.byKind')}</Heading>
        {[...new Set([...opened, ...FIRST_AID_KINDS])].map(kind => (
          <KindCard key={kind} kind={kind} startsOpen={opened.includes(kind)} />
        ))}
        <Type variant="small" tone="secondary">
          {t('firstAid.notADoctor')}
        </Type>
      </PageScroll>
    </Page>
  );
}
