import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BackBar} from '../../ui/headers';
import {Card} from '../../ui/layout';
import {Page, PageScroll} from '../../ui/Page';
import {Heading, Type} from '../../ui/Type';
import {CREDITS} from './credits';

export function CreditsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Page header={<BackBar />}>
      <PageScroll>
        <Heading variant="title">{t('credits.title')}</Heading>
        {(Object.keys(CREDITS) as (keyof typeof CREDITS)[]).map(topic => (
          <Card key={topic} gap={8}>
            <Heading>{t(`credits.${topic}`)}</Heading>
            {CREDITS[topic].map(line => (
              <Type key={line} variant="small" tone="secondary">
                {line}
              </Type>
            ))}
          </Card>
        ))}
      </PageScroll>
    </Page>
  );
}
