import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {UnreadableStorageScreen} from '../auth/UnreadableStorageScreen';
import {WelcomeScreen} from '../auth/WelcomeScreen';
import {BackupsScreen} from '../components/Backup/BackupsScreen';
import {CaptureScreen} from '../components/Capture/CaptureScreen';
import {FirstAidScreen} from '../components/FirstAid/FirstAidScreen';
import {IdentifyingScreen} from '../components/Identifying/IdentifyingScreen';
import {ResultScreen} from '../components/Result/ResultScreen';
import {ProfileScreen} from '../components/Search/ProfileScreen';
import {SearchScreen} from '../components/Search/SearchScreen';
import {CreditsScreen} from '../components/Settings/CreditsScreen';
import {DeleteAccountScreen} from '../components/Settings/DeleteAccountScreen';
import {SettingsScreen} from '../components/Settings/SettingsScreen';
import {SpeciesScreen} from '../components/Species/SpeciesScreen';
import {ViewerScreen} from '../components/Viewer/ViewerScreen';
import {watchReminderTaps} from '../notifications/reminders';
import {useStoreValue} from '../store/hooks';
import {usePalette} from '../styles/usePalette';
import {rootStack, type StackRoutes} from './routes';
import {Tabs} from './Tabs';

// Off by default in a browser, where a hidden tab would keep its focus stops.
if (Platform.OS === 'web') {
  enableScreens();
}

const {Navigator, Screen} = createNativeStackNavigator<StackRoutes>();

function SignedOutStack({isUnreadable}: {isUnreadable: boolean}): ReactElement {
  return (
    <Navigator screenOptions={{headerShown: false}}>
      {isUnreadable ? (
        <Screen name="Unreadable" component={UnreadableStorageScreen} />
      ) : (
        <Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Screen name="FirstAid" component={FirstAidScreen} />
    </Navigator>
  );
}

function SignedInStack(): ReactElement {
  useEffect(
    () =>
      watchReminderTaps(() =>
        rootStack.navigate('Tabs', {screen: 'Challenges'}, {pop: true}),
      ),
    [],
  );
  return (
    <Navigator screenOptions={{headerShown: false}}>
      <Screen name="Tabs" component={Tabs} />
      <Screen name="Capture" component={CaptureScreen} />
      <Screen
        name="Identifying"
        component={IdentifyingScreen}
        options={{animation: 'fade'}}
      />
      <Screen
        name="Result"
        component={ResultScreen}
        options={{animation: 'fade'}}
      />
      <Screen
        name="Viewer"
        component={ViewerScreen}
        options={{animation: 'fade', gestureEnabled: false}}
      />
      <Screen name="Search" component={SearchScreen} />
      <Screen name="Profile" component={ProfileScreen} />
      <Screen name="FirstAid" component={FirstAidScreen} />
      <Screen name="Species" component={SpeciesScreen} />
      <Screen name="Settings" component={SettingsScreen} />
      <Screen name="Backups" component={BackupsScreen} />
      <Screen name="Credits" component={CreditsScreen} />
      <Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Navigator>
  );
}

export function RootNavigator(): ReactElement | null {
  const {t} = useTranslation();
  const phase = useStoreValue(state => state.session.phase);
  const {dark, page} = usePalette();
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: page}};
  }, [dark, page]);

  if (phase === 'starting') {
    return null;
  }
  return (
    <NavigationContainer
      key={phase}
      ref={rootStack}
      theme={theme}
      documentTitle={{formatter: () => t('appName')}}>
      {phase === 'signedIn' ? (
        <SignedInStack />
      ) : (
        <SignedOutStack isUnreadable={phase === 'unreadable'} />
      )}
    </NavigationContainer>
  );
}
