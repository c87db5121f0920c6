import { useImperativeHandle, useReducer, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import { PAGE_HTML } from './generated/pageHtml';
import type { ChartHostProps, PageMessage } from './protocol';

const PAGE_SOURCE = { html: PAGE_HTML };
const PAGE_URL = 'about:blank';
// The WebView opens any URL outside this list in the browser, so every URL is let through to
// onShouldStartLoadWithRequest, which refuses all but the page itself.
const ALL_ORIGINS = ['*'];
// iOS warns when this prop changes identity.
const NO_DATA_DETECTORS: ['none'] = ['none'];

export function ChartHost({ ref, label, onMessage }: ChartHostProps) {
  const webViewRef = useRef<WebView>(null);
  const [instanceKey, replaceInstance] = useReducer((key: number) => key + 1, 0);
  const [isGestureActive, setIsGestureActive] = useState(false);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(JSON.stringify(message)),
  }));

  function handleMessage(event: WebViewMessageEvent) {
    const message: PageMessage = JSON.parse(event.nativeEvent.data);
    if (message.type === 'gestureChanged') setIsGestureActive(message.isActive);
    else onMessage(message);
  }

  return (
    <WebView
      key={instanceKey}
      ref={webViewRef}
      accessibilityLabel={label}
      source={PAGE_SOURCE}
      style={styles.webView}
      onMessage={handleMessage}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      // The system kills the content process under memory pressure, which leaves a blank view.
      onContentProcessDidTerminate={replaceInstance}
      onRenderProcessGone={replaceInstance}
      // Keeps Android's enclosing scroll view from taking over a pan, pinch or crosshair drag.
      nestedScrollEnabled={isGestureActive}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      domStorageEnabled={false}
      thirdPartyCookiesEnabled={false}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
