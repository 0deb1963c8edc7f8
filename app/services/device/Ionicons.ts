export {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
