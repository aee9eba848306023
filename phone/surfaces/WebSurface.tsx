import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {WebSurfaceProps} from '../../services/Surfaces';

/** One array for every render, since iOS warns when it is given another. */
const NO_DETECTORS = ['none' as const];

export const WebSurface = ({html, label, style}: WebSurfaceProps) => (
  <WebView
    source={{html}}
    aria-label={label}
    containerStyle={style}
    style={look.page}
    javaScriptEnabled={false}
    // An address that is not on this list would be opened in the browser.
    originWhitelist={['*']}
    onShouldStartLoadWithRequest={({url}) => url === 'about:blank'}
    setSupportMultipleWindows={false}
    allowsLinkPreview={false}
    dataDetectorTypes={NO_DETECTORS}
    incognito
    // The document has already sized its text by the system's setting.
    textZoom={100}
  />
);

const look = StyleSheet.create({page: {backgroundColor: 'transparent'}});
