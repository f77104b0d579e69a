/** At 4 UTF-8 bytes per code point, a name with a date, a number and an extension stays below 255 bytes. */
const MAX_NAME_CODE_POINT_COUNT = 50;
/** Separators, characters that Windows forbids, control characters and bidirectional overrides. */
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|\p{Cc}\p{Cs}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)\s*(\.|$)/i;

/** Turns user text into one path segment that is valid on Windows, macOS and Linux. Any script is kept. */
export function toSafeName(text: string, fallbackName: string): string {
  const cleanedText = text.normalize('NFC').replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/\s+/g, ' ');
  const name = [...cleanedText]
    .slice(0, MAX_NAME_CODE_POINT_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  if (name === '') return fallbackName;
  return WINDOWS_DEVICE_NAME_PATTERN.test(name) ? `_${name}` : name;
}

/** Returns a function that makes paths unique, also on a case-insensitive file system, by appending " (2)" and so on. */
export function createPathAllocator(): (stem: string, extension?: string) => string {
  const allocatedPaths = new Set<string>();

  return (stem, extension = '') => {
    let path = `${stem}${extension}`;
    for (let copyNumber = 2; allocatedPaths.has(path.toLowerCase()); copyNumber += 1) {
      path = `${stem} (${copyNumber})${extension}`;
    }
    allocatedPaths.add(path.toLowerCase());
    return path;
  };
}
