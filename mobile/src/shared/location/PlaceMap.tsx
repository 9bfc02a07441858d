import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { hasMapsKey } from '../../config';
import { openInMaps } from '../../services/device/links';
import { TileMap } from '../../services/device/TileMap';
import type { DraggablePin, MapContent } from '../../services/device/types';
import { corner, space, themedStyles } from '../../theme';
import { ActionButton, IconAction } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { Column, Row } from '../components/layout';
import { useFeedback } from '../feedback/FeedbackProvider';
import { frame, shifted, tidied, type Bounds } from './framing';
import { coordinatesText } from './placeText';
import { PlainPlot } from './PlainPlot';

const NUDGE_M = 5;
const NUDGES = [
  { towards: 'west', icon: 'arrow-left', east: -1, north: 0 },
  { towards: 'north', icon: 'arrow-up', east: 0, north: 1 },
  { towards: 'south', icon: 'arrow-down', east: 0, north: -1 },
  { towards: 'east', icon: 'arrow-right', east: 1, north: 0 },
] as const;

interface Props extends MapContent {
  height?: number;
  /** Offered when the map shows a single place. */
  showNavigate?: boolean;
}

/** For anyone who cannot drag, and for the last few metres. */
function Nudges({ pin }: { pin: DraggablePin }): ReactElement {
  return (
    <Row gap="xs">
      {NUDGES.map(({ towards, icon, east, north }) => (
        <IconAction
          key={towards}
          icon={icon}
          label={`Move pin ${towards}`}
          onPress={() => pin.onMove(tidied(shifted(pin, east * NUDGE_M, north * NUDGE_M)))}
        />
      ))}
    </Row>
  );
}

/** Google's map when there is a key and its tiles arrive; otherwise a plot and the coordinates. */
export function PlaceMap({
  height = 200,
  showNavigate = true,
  ...content
}: Props): ReactElement | null {
  const styles = useStyles();
  const { toast } = useFeedback();
  const [tiles, setTiles] = useState(hasMapsKey);
  const [framed, setFramed] = useState<Bounds | null>(null);
  const bounds = frame(content, framed);
  if (bounds !== framed) {
    setFramed(bounds);
  }
  if (!bounds) {
    return null;
  }

  const { pins = [], draggable } = content;
  const onlyPin = pins.length === 1 && !draggable ? pins[0] : undefined;
  const single = draggable ?? onlyPin;

  async function navigate(): Promise<void> {
    if (onlyPin && !(await openInMaps(onlyPin))) {
      toast('No maps app was found on this phone.');
    }
  }

  return (
    <View style={styles.card}>
      {tiles ? (
        <TileMap {...content} bounds={bounds} height={height} onNoTiles={() => setTiles(false)} />
      ) : (
        <PlainPlot {...content} bounds={bounds} height={height} />
      )}
      {single && (
        <View style={styles.caption}>
          <View style={styles.words}>
            <AppText variant="label">
              {draggable ? `${tiles ? 'Hold and drag' : 'Drag'} the pin` : single.label}
            </AppText>
            <AppText variant="meta" tabular selectable>
              {coordinatesText(single)}
            </AppText>
          </View>
          {draggable && <Nudges pin={draggable} />}
          {onlyPin && showNavigate && (
            <ActionButton
              label="Navigate"
              icon="navigation-variant-outline"
              kind="plain"
              onPress={navigate}
            />
          )}
        </View>
      )}
      {!single && !tiles && pins.length > 0 && (
        <View style={styles.legend}>
          <Column gap="xs">
            {pins.map((pin, index) => (
              <AppText key={pin.id} variant="meta" tabular selectable>
                {`${index + 1}. ${pin.label} · ${coordinatesText(pin)}`}
              </AppText>
            ))}
          </Column>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    borderWidth: 1,
    borderColor: palette.edge,
    borderRadius: corner.lg,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: space.md,
    borderTopWidth: 1,
    borderColor: palette.edge,
  },
  words: { flexGrow: 1, flexBasis: 130, paddingVertical: space.sm },
  legend: { padding: space.md, borderTopWidth: 1, borderColor: palette.edge },
}));
