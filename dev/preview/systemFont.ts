const INTER_STYLE_BY_WEIGHT = {
  400: 'Regular',
  500: 'Medium',
  600: 'SemiBold',
  700: 'Bold',
  800: 'ExtraBold',
  900: 'Black',
};

/**
 * Linux has neither phone's system font. This registers Inter, where it is installed, under a name in react-native-web's
 * system font stack, because its metrics and heavy weights are close to those of San Francisco and Roboto.
 */
export function registerSystemFont(): void {
  for (const [weight, style] of Object.entries(INTER_STYLE_BY_WEIGHT)) {
    document.fonts.add(new FontFace('Roboto', `local("Inter-${style}")`, { weight }));
  }
}
