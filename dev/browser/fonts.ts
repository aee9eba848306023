import {FONTS} from '../../helpers/theme';

const FONT_URLS: Record<string, string> = {
  [FONTS.text]: require('@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf'),
  [FONTS.strong]: require('@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold/AtkinsonHyperlegibleNext_600SemiBold.ttf'),
  [FONTS.mono]: require('@expo-google-fonts/atkinson-hyperlegible-mono/400Regular/AtkinsonHyperlegibleMono_400Regular.ttf'),
  [FONTS.monoStrong]: require('@expo-google-fonts/atkinson-hyperlegible-mono/600SemiBold/AtkinsonHyperlegibleMono_600SemiBold.ttf'),
  antoutline: require('@ant-design/icons-react-native/fonts/antoutline.ttf'),
};

/** A phone has the app's fonts from the start, so the page waits for them. */
export const loadFonts = () =>
  Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url("${url}")`).load()),
    ),
  );
