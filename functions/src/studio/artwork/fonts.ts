import { GlobalFonts } from '@napi-rs/canvas';

/** Each weight is registered as a family of its own, so font matching never substitutes or synthesizes one. */
const PRIMARY_FONT_FILES = {
  black: '@expo-google-fonts/inter/900Black/Inter_900Black.ttf',
  semiBold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
} as const;

export type FontWeight = keyof typeof PRIMARY_FONT_FILES;

/** In lookup order. These files total 47 MB, so each loads only for text that matches its pattern. */
const FALLBACK_FONTS = [
  {
    file: '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
    pattern: /[\p{Extended_Pictographic}\p{Regional_Indicator}\u{20E3}]/u,
  },
  {
    file: '@expo-google-fonts/noto-sans-jp/800ExtraBold/NotoSansJP_800ExtraBold.ttf',
    pattern: /[\u{2190}-\u{ABFF}\u{F900}-\u{FFEF}\p{Script=Han}]/u,
  },
  { file: '@expo-google-fonts/noto-sans-kr/800ExtraBold/NotoSansKR_800ExtraBold.ttf', pattern: /\p{Script=Hangul}/u },
  { file: '@expo-google-fonts/noto-sans-sc/800ExtraBold/NotoSansSC_800ExtraBold.ttf', pattern: /\p{Script=Han}/u },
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

/** Loads the fonts that `text` needs and returns the value for a canvas context's `font`. */
export function loadFont(text: string, weight: FontWeight, sizePx: number): string {
  const fallbackFiles = FALLBACK_FONTS.filter(({ pattern }) => pattern.test(text)).map(({ file }) => file);
  return `${sizePx}px ${[PRIMARY_FONT_FILES[weight], ...fallbackFiles].map(registerFontOnce).join(', ')}`;
}
