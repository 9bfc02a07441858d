import { Platform } from 'react-native';
import type { PrinterRadio } from './types';

export const hasBluetooth: boolean = true;

/** Each library is linked on one platform only, and ble-manager throws on import on the other. */
export function printerRadio(): PrinterRadio {
  return Platform.OS === 'android'
    ? (require('./classicRadio') as typeof import('./classicRadio')).classicRadio
    : (require('./lowEnergyRadio') as typeof import('./lowEnergyRadio')).lowEnergyRadio;
}
