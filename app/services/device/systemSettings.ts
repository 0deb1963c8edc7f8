import {Linking} from 'react-native';

export const openSystemSettings: (() => void) | null = () => {
  void Linking.openSettings();
};
