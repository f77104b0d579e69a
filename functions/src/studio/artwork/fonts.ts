import { GlobalFonts } from '@napi-rs/canvas';

/** Each weight is registered as a family of its own, so font matching never substitutes or synthesizes one. */
export const PRIMARY_FONT_FILES = {
  black: '@expo-google-fonts/inter/900Black/Inter_900Black.ttf',
  semiBold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
} as const;

export type FontWeight = keyof typeof PRIMARY_FONT_FILES;

/** In lookup order. After changing a font, run `npm run font-coverage`. */
export const FALLBACK_FONT_FILES = [
  '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
  '@expo-google-fonts/noto-sans-arabic/900Black/NotoSansArabic_900Black.ttf',
  '@expo-google-fonts/noto-sans-armenian/900Black/NotoSansArmenian_900Black.ttf',
  '@expo-google-fonts/noto-sans-devanagari/900Black/NotoSansDevanagari_900Black.ttf',
  '@expo-google-fonts/noto-sans-georgian/900Black/NotoSansGeorgian_900Black.ttf',
  '@expo-google-fonts/noto-sans-hebrew/900Black/NotoSansHebrew_900Black.ttf',
  '@expo-google-fonts/noto-sans-thai/900Black/NotoSansThai_900Black.ttf',
  '@expo-google-fonts/noto-sans-jp/800ExtraBold/NotoSansJP_800ExtraBold.ttf',
  '@expo-google-fonts/noto-sans-kr/800ExtraBold/NotoSansKR_800ExtraBold.ttf',
  '@expo-google-fonts/noto-sans-sc/800ExtraBold/NotoSansSC_800ExtraBold.ttf',
] as const;

const familiesByFile = new Map<string, string>();

function registerFontOnce(file: string): string {
  const registeredFamily = familiesByFile.get(file);
  if (registeredFamily) return registeredFamily;
  const family = `StudioFont${familiesByFile.size}`;
  if (!GlobalFonts.registerFromPath(require.resolve(file), family)) throw new Error(`Failed to load font ${file}`);
  familiesByFile.set(file, family);
  return family;
}

/** Loads the fonts at the first call, and returns the value for a canvas context's `font`. */
export function loadFont(weight: FontWeight, sizePx: number): string {
  return `${sizePx}px ${[PRIMARY_FONT_FILES[weight], ...FALLBACK_FONT_FILES].map(registerFontOnce).join(', ')}`;
}
