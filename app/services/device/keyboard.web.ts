// A browser keeps the focused field clear of the keyboard by itself.
export {Fragment as KeyboardProvider} from 'react';
export {ScrollView as KeyboardAwareScrollView} from 'react-native';
