import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const FONT_SOURCES = { Fraunces_600SemiBold, Inter_400Regular, Inter_600SemiBold };

/** Each weight is a family of its own: Android does not apply `fontWeight` to a loaded font. */
export const FONT_FAMILIES = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} satisfies Record<string, keyof typeof FONT_SOURCES>;
