// Draws nothing. The editor's own test puts Chromium behind it.
import type { WebViewProps } from 'react-native-webview';

export interface WebViewHandle {
  postMessage(data: string): void;
  injectJavaScript(script: string): void;
  requestFocus(): void;
  close(): void;
}

export const mockWebView = {
  open: (_props: () => WebViewProps): WebViewHandle => ({
    postMessage() {},
    injectJavaScript() {},
    requestFocus() {},
    close() {},
  }),
};

jest.mock('react-native-webview', () => {
  const React = require('react');
  function WebView({ ref, ...props }: any) {
    const latest = React.useRef(props);
    latest.current = props;
    React.useLayoutEffect(() => {
      const handle = (ref.current = mockWebView.open(() => latest.current));
      return () => {
        ref.current = null;
        handle.close();
      };
    }, [ref]);
    return null;
  }
  return { __esModule: true, default: WebView, WebView };
});
