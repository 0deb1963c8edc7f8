import {registerRootComponent} from 'expo';
import App from './App';
// Android may wake the bundle for a reminder without showing any screen.
import './app/notifications/reminders';

registerRootComponent(App);
