import { CHECK_IN_ACCURACY_M } from '@workforce/domain';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ActionButton, Notice, Row, TextField } from '../../../shared';
import { FixProgress, PlaceMap, useFixRequest } from '../../../shared/location';
import type { DutySettings } from '../hooks/useDutySettings';
import { useFencePreview } from '../hooks/useFencePreview';
import { previewText } from '../previewText';

const AXES = [
  { name: 'geofence.lat', label: 'Latitude' },
  { name: 'geofence.lng', label: 'Longitude' },
] as const;

/** The decimal keypad has no minus sign on an iPhone. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function FenceEditor({ settings }: { settings: DutySettings }): ReactElement {
  const { form, fence, pauseDuringVisits, moveCentre } = settings;
  const fix = useFixRequest(CHECK_IN_ACCURACY_M);
  const preview = useFencePreview(fence);

  async function centreHere(): Promise<void> {
    const here = await fix.request();
    if (here) {
      moveCentre(here);
    }
  }

  return (
    <>
      <ActionButton
        kind="tinted"
        icon="crosshairs-gps"
        label="Use my position"
        busy={fix.waiting}
        onPress={centreHere}
      />
      <FixProgress fix={fix} onRetry={centreHere} />
      <Row wrap style={styles.fields}>
        {AXES.map(axis => (
          <View key={axis.name} style={styles.field}>
            <TextField control={form.control} keyboardType={SIGNED_KEYPAD} {...axis} />
          </View>
        ))}
      </Row>
      <TextField
        control={form.control}
        name="geofence.radiusM"
        label="Radius in metres"
        inputMode="numeric"
      />
      {fence && (
        <>
          <PlaceMap
            circle={fence}
            draggable={{ ...fence, label: 'Centre of the work area', onMove: moveCentre }}
          />
          <Notice
            tone={preview?.outside && !pauseDuringVisits ? 'warning' : 'info'}
            {...(preview
              ? previewText(preview, pauseDuringVisits)
              : { message: 'Customers outside this area are counted before you save.' })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 110 },
});
