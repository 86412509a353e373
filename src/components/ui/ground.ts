import { createContext, useContext } from 'react';

import { palettes, type GroundName } from '@/theme';

/** What the controls below stand on. Page, Sheet and HeroCard set it. */
export const Ground = createContext<GroundName>('light');

export const usePalette = () => palettes[useContext(Ground)];

export type Tone = 'plain' | 'muted' | 'accent' | 'done' | 'deload';
