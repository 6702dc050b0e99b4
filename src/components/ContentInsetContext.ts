import { createContext } from 'react';

/** The height of the home bar where a screen's content scrolls under it, otherwise 0. */
export const ContentInsetContext = createContext(0);
