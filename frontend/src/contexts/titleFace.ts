import { createContext } from 'react';
import { faces } from '../theme/scales';

/** The face of the app's titles and headings, which a custom app theme may change. */
export const TitleFaceProvider = createContext<string>(faces.title);
