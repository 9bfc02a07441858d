import { useEffect } from 'react';
import type { TileMapProps } from './types';

/** The browser build has no tiles. */
export function TileMap({ onNoTiles }: TileMapProps): null {
  useEffect(onNoTiles, [onNoTiles]);
  return null;
}
