export { ActivityIndicator as Wheel } from 'react-native-paper';
