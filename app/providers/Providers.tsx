import type {PropsWithChildren, ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {SwitchOffer} from '../auth/SwitchOffer';
import {UndoBar} from '../components/Identifying/UndoBar';
import {KeyboardProvider} from '../services/device/keyboard';
import type {AppStore} from '../store/createStore';
import {Housekeeping} from './Housekeeping';
import {Presentation} from './Presentation';
import {ToastHost} from './ToastHost';

interface Props extends PropsWithChildren {
  store: AppStore;
}

export function Providers({store, children}: Props): ReactElement {
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <Presentation>
              <Housekeeping />
              {children}
              <SwitchOffer />
              <UndoBar />
              <ToastHost />
            </Presentation>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
