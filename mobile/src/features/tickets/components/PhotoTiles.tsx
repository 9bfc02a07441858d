import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';
import { usePhoto } from '../../../services/records';
import { AppText, Icon, Sheet, Touchable } from '../../../shared';
import { corner, space, themedStyles, usePalette } from '../../../theme';

/** A photo of a saved note. A tap enlarges it, or fetches it again. */
export function NotePhoto({ photoKey, label }: { photoKey: string; label: string }): ReactElement {
  const styles = useStyles();
  const { muted } = usePalette();
  const { uri, failed, retry } = usePhoto(photoKey);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable
        aria-label={failed ? `${label} did not load. Try again` : label}
        onPress={() => (uri ? setEnlarged(true) : retry())}
        style={styles.tile}
      >
        {uri ? (
          <Image source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />
        ) : failed ? (
          <Icon name="image-refresh-outline" size={28} />
        ) : (
          <ActivityIndicator aria-hidden color={muted} />
        )}
      </Touchable>
      {uri && (
        <Sheet
          tall
          scroll={false}
          visible={enlarged}
          title={label}
          onClose={() => setEnlarged(false)}
        >
          <Image source={{ uri }} aria-label={label} resizeMode="contain" style={styles.whole} />
        </Sheet>
      )}
    </>
  );
}

interface DraftProps {
  uri: string;
  label: string;
  onRemove: () => void;
}

export function DraftPhoto({ uri, label, onRemove }: DraftProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Image source={{ uri }} resizeMethod="resize" style={styles.thumbnail} />
      <Touchable aria-label={`Remove ${label}`} onPress={onRemove} style={styles.remove}>
        <View style={styles.cross}>
          <Icon name="close" size={16} tone="onSolid" />
        </View>
      </Touchable>
    </View>
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label="Add photo" onPress={onPress} style={[styles.tile, styles.add]}>
      <Icon name="camera-plus-outline" size={24} tone="accent" />
      <AppText variant="caption" tone="accent" maxFontSizeMultiplier={1.3}>
        Photo
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.md,
    backgroundColor: palette.well,
  },
  thumbnail: { width: '100%', height: '100%' },
  whole: { flex: 1, marginBottom: space.lg },
  add: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.fieldEdge,
    backgroundColor: palette.card,
  },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  cross: { padding: space.xs, borderRadius: corner.pill, backgroundColor: palette.scrim },
}));
