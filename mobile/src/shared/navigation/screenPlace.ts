import { createContext } from 'react';

/** Where the navigator has put a screen, which decides its title bar and its bottom edge. */
export interface ScreenPlace {
  title: string;
  aboveTabs: boolean;
  goBack?: () => void;
}

export const ScreenPlaceContext = createContext<ScreenPlace>({ title: '', aboveTabs: false });
