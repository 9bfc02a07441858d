import type { Component, ReactElement, RefObject } from 'react';
import { PixelRatio, Platform, StyleSheet, type TextProps, type ViewProps } from 'react-native';
import sharp from 'sharp';
import { printer } from '../test/phone/printer';

const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

/**
 * Pictures a View that holds one Text, at the screen's density, as a PNG. Pango stands in for the
 * phone's text engine, with whichever fonts this computer has.
 */
export async function captureRef(
  view: RefObject<Component<ViewProps> | null>,
  options: { useRenderInContext?: boolean },
) {
  if (!view.current || view.current.props.collapsable !== false) {
    throw new Error('No view found with reactTag');
  }
  const { props } = view.current.props.children as ReactElement<TextProps>;
  const sheet = StyleSheet.flatten(view.current.props.style);
  const look = StyleSheet.flatten(props.style);
  if (Platform.OS === 'ios' && Number(sheet.left) < 0 && !options.useRenderInContext) {
    throw new Error('The view cannot be captured. drawViewHierarchyInRect was not successful.');
  }

  const text = String(props.children);
  printer.state.drawn.push(text);
  const width = Math.round(Number(sheet.width) * PixelRatio.get());
  const size = look.fontSize! * (props.allowFontScaling === false ? 1 : PixelRatio.getFontScale());
  const font = `sans ${look.fontWeight === '700' ? 'bold ' : ''}${size * PixelRatio.get()}`;
  const { data, info } = await sharp({
    text: { text: escaped(text), font, width: width - 8, wrap: 'word-char', dpi: 72, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const spare = Math.max(0, width - info.width);
  const left = { center: Math.floor(spare / 2), right: spare }[look.textAlign as string] ?? 0;
  const background = String(sheet.backgroundColor);
  const png = await sharp({ create: { width, height: info.height + 12, channels: 4, background } })
    .composite([{ input: data, left, top: 6 }])
    .png()
    .toBuffer();
  return png.toString('base64');
}
