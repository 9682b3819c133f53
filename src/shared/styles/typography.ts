import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

export const fontAssets = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold };

/** Each weight is its own family, because `fontWeight` does not select a font file on Android. */
export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

export const textVariants = {
  display: { fontSize: 36, lineHeight: 44, fontFamily: fontFamilies.semibold },
  figure: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.semibold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.semibold },
  heading: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.semibold },
  label: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.medium },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fontFamilies.regular },
  tab: { fontSize: 11, lineHeight: 16, fontFamily: fontFamilies.medium },
} as const;
