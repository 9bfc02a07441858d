import { MAX_NOTE_PHOTOS } from '@workforce/domain';
import { type ReactElement, useState } from 'react';
import { PhotoCapture } from '../../../services/device/PhotoCapture';
import { ActionButton, AppText, ErrorNotice, Row, Sheet, TextBox } from '../../../shared';
import type { NoteDraft } from '../hooks/useNoteDraft';
import { AddPhotoTile, DraftPhoto } from './PhotoTiles';

export function NoteSheet({ note }: { note: NoteDraft }): ReactElement {
  const [capturing, setCapturing] = useState(false);
  const { photos, failure } = note;
  return (
    <Sheet
      visible={note.open}
      title="Add a note"
      onClose={() => note.setOpen(false)}
      footer={<ActionButton label="Save note" busy={note.busy} onPress={note.save} />}
    >
      <TextBox
        multiline
        autoFocus
        label="Note"
        placeholder="What you found, and what you did"
        value={note.text}
        onChangeText={note.setText}
        error={failure?.field && failure.message}
      />
      <Row wrap>
        {photos.map((photo, index) => (
          <DraftPhoto
            key={photo.uri}
            uri={photo.uri}
            label={`photo ${index + 1}`}
            onRemove={() => note.setPhotos(photos.filter(other => other !== photo))}
          />
        ))}
        {photos.length < MAX_NOTE_PHOTOS && <AddPhotoTile onPress={() => setCapturing(true)} />}
        {photos.length === 0 && (
          <AppText variant="meta">{`Up to ${MAX_NOTE_PHOTOS} photos`}</AppText>
        )}
      </Row>
      <ErrorNotice error={!failure?.field && failure} />
      <PhotoCapture
        visible={capturing}
        onCapture={photo => note.setPhotos([...photos, photo])}
        onClose={() => setCapturing(false)}
      />
    </Sheet>
  );
}
