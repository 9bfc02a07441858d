import { useEffect, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Button as PaperButton, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { darkPalette, space, touchTarget } from '../../theme';
import { onForeground } from './appState';
import { permissions } from './permissions';
import type { PermissionState, PhotoCaptureProps } from './types';

type ViewfinderProps = Omit<PhotoCaptureProps, 'visible'>;

function useCameraPermission(): PermissionState | null {
  const [state, setState] = useState<PermissionState | null>(null);
  useEffect(() => {
    permissions.request('camera').then(setState, () => setState('unavailable'));
    return onForeground(() => permissions.check('camera').then(setState));
  }, []);
  return state;
}

function Viewfinder({ onCapture, onClose }: ViewfinderProps): ReactElement {
  const permission = useCameraPermission();
  const device = useCameraDevice('back');
  // The defaults are 12 MP, and HEIC on iOS: too slow to upload, and refused by the server.
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
    quality: 0.8,
  });
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState(false);
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const refused = permission !== null && permission !== 'granted';
  const ready = permission === 'granted' && device !== undefined;

  async function capture(): Promise<void> {
    setBusy(true);
    try {
      const { filePath } = await output.capturePhotoToFile({}, {});
      onCapture({ uri: `file://${filePath}` });
      onClose();
    } catch {
      setFailed(true);
      setBusy(false);
    }
  }

  return (
    <View style={styles.page}>
      {ready ? (
        <Camera
          isActive
          device={device}
          outputs={[output]}
          enableNativeTapToFocusGesture
          onError={() => setFailed(true)}
          style={styles.preview}
        />
      ) : (
        <View style={styles.preview}>
          <Text style={styles.words}>
            {refused ? 'Allow the camera in Settings to add a photo.' : 'Looking for the camera…'}
          </Text>
        </View>
      )}
      {failed && (
        <Text role="alert" style={styles.words}>
          The photo could not be taken. Try again.
        </Text>
      )}
      <View style={[styles.bar, { paddingBottom }]}>
        <PaperButton textColor={darkPalette.ink} contentStyle={styles.target} onPress={onClose}>
          Cancel
        </PaperButton>
        <PaperButton
          mode="contained"
          style={styles.main}
          contentStyle={styles.target}
          loading={busy}
          disabled={!refused && (!ready || busy)}
          onPress={refused ? permissions.openSettings : capture}
        >
          {refused ? 'Open settings' : 'Take photo'}
        </PaperButton>
      </View>
    </View>
  );
}

export function PhotoCapture({ visible, ...handlers }: PhotoCaptureProps): ReactElement {
  return (
    <Modal visible={visible} animationType="slide" onRequestClose={handlers.onClose}>
      {visible && <Viewfinder {...handlers} />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: darkPalette.page },
  preview: { flex: 1, justifyContent: 'center' },
  words: { color: darkPalette.ink, textAlign: 'center', padding: space.lg },
  bar: { flexDirection: 'row', gap: space.lg, padding: space.lg },
  main: { flex: 1 },
  target: { minHeight: touchTarget },
});
