import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useStoreValue} from '../store/hooks';
import type {Farewell} from '../store/slices/session';
import {FormScroll} from '../ui/FormScroll';
import {Card, Stack} from '../ui/layout';
import {Logo} from '../ui/Logo';
import {NoAnswerNotice, Notice} from '../ui/Notice';
import {Page} from '../ui/Page';
import {Heading, Type} from '../ui/Type';
import {CodeStep} from './CodeStep';
import {EmailStep, type SentCode} from './EmailStep';
import {HalfDeletedStep} from './HalfDeletedStep';
import {LanguageStep} from './LanguageStep';
import {LinkStep} from './LinkStep';
import {useSignInLinks} from './useSignInLinks';

const UNFINISHED: Farewell[] = ['deletionUnfinished', 'deletionNeedsSignIn'];

function SignInSteps(): ReactElement {
  const {t} = useTranslation();
  const languageChosen = useStoreValue(state => state.appearance.chosen);
  const [asksLanguage, setAsksLanguage] = useState(!languageChosen);
  const [sent, setSent] = useState<SentCode | null>(null);
  const [lastEmail, setLastEmail] = useState('');
  const {token, forgetToken, social} = useSignInLinks();

  if (social.busy) {
    return <ActivityIndicator aria-label={t('welcome.signIn')} />;
  }
  if (token) {
    return <LinkStep key={token} token={token} onBack={forgetToken} />;
  }
  if (asksLanguage) {
    return <LanguageStep onDone={() => setAsksLanguage(false)} />;
  }
  if (sent) {
    const goBack = (): void => {
      setLastEmail(sent.email);
      setSent(null);
    };
    return <CodeStep {...sent} onBack={goBack} />;
  }
  return (
    <>
      {social.error && <Notice isError text={social.error} />}
      <EmailStep initialEmail={lastEmail} onSent={setSent} />
    </>
  );
}

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const {farewell, halfDeleted} = useStoreValue(state => state.session);
  return (
    <Page>
      <FormScroll>
        <Stack gap={8} style={styles.brand}>
          <Logo size={64} />
          <Heading variant="title" centred>
            {t('appName')}
          </Heading>
          <Type tone="secondary" centred>
            {t('welcome.tagline')}
          </Type>
        </Stack>
        <NoAnswerNotice />
        {farewell && (
          <Notice
            isError={UNFINISHED.includes(farewell)}
            text={t(`welcome.${farewell}`)}
          />
        )}
        <Card gap={14}>
          {halfDeleted ? (
            <HalfDeletedStep session={halfDeleted} />
          ) : (
            <SignInSteps />
          )}
        </Card>
      </FormScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
  },
});
