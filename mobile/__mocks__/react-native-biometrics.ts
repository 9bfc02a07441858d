import { biometrics } from '../test/phone/biometrics';

const { state } = biometrics;
const GIVES_UP_AFTER = 3;

/** One prompt answers once, however many fingers it is shown. */
export default class ReactNativeBiometrics {
  async isSensorAvailable() {
    return state.enrolled
      ? { available: true, biometryType: 'Biometrics' }
      : { available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' };
  }

  async simplePrompt() {
    if (!state.enrolled) {
      throw new Error('No fingerprints enrolled.');
    }
    state.prompts += 1;
    for (let failures = 0; failures < GIVES_UP_AFTER; failures += 1) {
      while (state.touches.length === 0) {
        await new Promise<void>(resolve => (state.onTouch = resolve));
      }
      const touch = state.touches.shift();
      if (touch === 'lockout') {
        throw new Error('Too many attempts. Try again later.');
      }
      if (touch !== 'wrong') {
        return touch === 'right'
          ? { success: true }
          : { success: false, error: 'User cancellation' };
      }
    }
    return { success: false, error: 'Too many failures' };
  }
}
