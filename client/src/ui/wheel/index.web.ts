// This one is turned by CSS. In a browser, Paper's is drawn again by React on every frame, even off screen.
export { ActivityIndicator as Wheel } from 'react-native';
