import { fork } from 'node:child_process';
import { Platform } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import { mockWebView } from './native/webView';

/** Puts a Chromium page behind each WebView, and delivers messages as this platform's WebView does. */
export function runWebViewsInChromium() {
  const child = fork(`${__dirname}/chromiumProcess.ts`, { execArgv: ['--import', 'tsx'] });
  // Jest runs no afterAll when a filter skips every test, and would then wait for the child.
  child.unref();
  const answers: ((answer: any) => void)[] = [];
  const views: ((() => WebViewProps) | undefined)[] = [];
  const complaints: string[] = [];

  child.on('message', (message: any) => {
    if (message.complaint) complaints.push(message.complaint);
    else if (message.data) views[message.view]?.().onMessage!({ nativeEvent: { data: message.data } } as any);
    else answers[message.id]!(message);
  });

  child.channel!.unref();

  const order = (name: string, given?: unknown, view = views.length - 1) =>
    new Promise<any>((resolve, reject) => {
      const id =
        answers.push(({ error, result }) => (error ? reject(new Error(error)) : resolve(result))) - 1;
      child.send({ id, order: name, view, given });
    });

  const { open } = mockWebView;
  mockWebView.open = (props) => {
    const view = views.push(props) - 1;
    const run = (script?: string) => order('run', script, view);
    void order('load', (props().source as { html: string }).html, view);
    void run(props().injectedJavaScriptBeforeContentLoaded);
    void run(props().injectedJavaScript).then(() => views[view]?.().onLoad!({} as any));
    return {
      injectJavaScript: run,
      requestFocus() {},
      postMessage(data) {
        for (const target of Platform.OS === 'ios' ? ['window'] : ['document', 'document']) {
          void run(`${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`);
        }
      },
      close() {
        views[view] = undefined;
        void order('close', undefined, view);
      },
    };
  };

  return {
    complaints,
    loads: () => views.length,
    props: () => views.at(-1)!(),
    read: (script: string) => order('run', script),
    tap: (selector: string) => order('tap', selector),
    /** Each finger lands `from` points right of the element's middle. */
    swipe: (selector: string, ...fingers: { from?: number; by: [number, number] }[]) =>
      order('swipe', { selector, fingers }),
    type: (text: string) => order('type', text),
    stop() {
      mockWebView.open = open;
      return new Promise((resolve) => child.once('exit', resolve).disconnect());
    },
  };
}
