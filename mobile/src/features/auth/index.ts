export { BiometricGateScreen } from './screens/BiometricGateScreen';
export { SignInScreen } from './screens/SignInScreen';
