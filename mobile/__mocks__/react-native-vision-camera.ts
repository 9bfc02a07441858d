import { createElement } from 'react';
import { View } from 'react-native';
import { permissions } from '../test/phone/permissions';
import { storage } from '../test/phone/storage';

export const CommonResolutions = { FHD_4_3: { width: 1440, height: 1920 } };

export const useCameraDevice = (position: string) => ({ id: '0', position });

export function Camera() {
  if (permissions.state.grants.camera !== 'granted') {
    throw new Error('The camera was opened without permission.');
  }
  return createElement(View, { testID: 'camera' });
}

export const usePhotoOutput = ({ containerFormat = 'heic' }) => ({
  /** A temporary file, whose path has no `file://`. */
  async capturePhotoToFile() {
    storage.assertWritable();
    const { files } = storage.state;
    const filePath = `/app/cache/VisionCamera_${files.size}.${containerFormat}`;
    files.set(filePath, `photo ${files.size}`);
    return { filePath };
  },
});
