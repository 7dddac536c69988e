import {z} from 'zod';

export const themeChoice = z.enum(['system', 'light', 'dark']);

export type ThemeChoice = z.infer<typeof themeChoice>;
