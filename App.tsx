import type {ReactElement} from 'react';
import {SERVER_URL} from './app/config/settings';
// Metro runs a module at its first use, which here is after the first render.
import './app/i18n';
import {RootNavigator} from './app/navigation/RootNavigator';
import {Providers} from './app/providers/Providers';
import {createHttpApi} from './app/services/api/httpApi';
import {createStore} from './app/store/createStore';

const store = createStore(createHttpApi(SERVER_URL));

export default function App(): ReactElement {
  return (
    <Providers store={store}>
      <RootNavigator />
    </Providers>
  );
}
