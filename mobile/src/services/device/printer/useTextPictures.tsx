import { Buffer } from 'buffer';
import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import UPNG from 'upng-js';
import type { Picture, TextPictures, TextToDraw } from './types';
import { within } from './waiting';

const DRAW_MS = 10_000;

/** Never shown, so they follow no theme. */
const PAPER = 'white';
const INK = 'black';

interface Sitting extends TextToDraw {
  key: number;
  onLaidOut(): void;
}

function decode(base64: string): Picture {
  const image = UPNG.decode(Uint8Array.from(Buffer.from(base64, 'base64')).buffer);
  return {
    width: image.width,
    height: image.height,
    rgba: new Uint8Array(UPNG.toRGBA8(image)[0]!),
  };
}

/**
 * Has the phone lay out a text beside the screen and takes its picture, so that every script is
 * joined, ordered and wrapped as the phone shows it. One pixel is one printer dot.
 */
export function useTextPictures(): TextPictures {
  const sheet = useRef<View>(null);
  const count = useRef(0);
  const [sitting, setSitting] = useState<Sitting | null>(null);

  async function capture(request: TextToDraw): Promise<string> {
    await new Promise<void>(onLaidOut =>
      setSitting({ ...request, key: ++count.current, onLaidOut }),
    );
    // A layout is reported before its views are mounted.
    await new Promise(resolve => requestAnimationFrame(resolve));
    // The default way on iOS can only draw what is on the screen.
    return captureRef(sheet, { format: 'png', result: 'base64', useRenderInContext: true });
  }

  async function draw(request: TextToDraw): Promise<Picture> {
    try {
      return decode(await within(DRAW_MS, capture(request)));
    } finally {
      setSitting(null);
    }
  }

  const dot = 1 / PixelRatio.get();
  const stage: ReactElement | null = sitting && (
    <View
      key={sitting.key}
      ref={sheet}
      testID="text-picture"
      aria-hidden
      collapsable={false}
      onLayout={() => sitting.onLaidOut()}
      style={[styles.sheet, { width: sitting.width * dot }]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.text,
          sitting.bold && styles.bold,
          { fontSize: sitting.size * dot, textAlign: sitting.align },
        ]}
      >
        {sitting.text}
      </Text>
    </View>
  );
  return { stage, draw };
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', top: 0, left: -4000, backgroundColor: PAPER },
  text: { color: INK },
  bold: { fontWeight: '700' },
});
