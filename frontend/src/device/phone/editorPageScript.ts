// Runs inside the WebView. frontend/buildEditorPage.js bundles it into page.generated.ts.
import { mountEditor } from '../../screens/editor/page';
import type { BridgeMessage } from './editorMessages';

declare const ReactNativeWebView: { postMessage(message: string): void };

const post = (message: BridgeMessage): void => ReactNativeWebView.postMessage(JSON.stringify(message));

/** One at a time, since each crosses the bridge as text. */
function postPictures([picture, ...rest]: Blob[]): void {
  if (!picture) return;
  const reader = new FileReader();
  reader.onload = () =>
    post({ type: 'post-picture', payload: String(reader.result).replace(/^[^,]*,?/, '') });
  reader.onerror = () => post({ type: 'post-event', payload: { type: 'fileRefused' } });
  reader.onloadend = () => postPictures(rest);
  reader.readAsDataURL(picture);
}

const editor = mountEditor(document.body, (payload) => post({ type: 'post-event', payload }), postPictures);

let lastMessage: string | undefined;

function receive(event: Event): void {
  const { data } = event as MessageEvent<string>;
  const { id, payload: message } = JSON.parse(data) as { id?: string; payload: BridgeMessage };
  // Android delivers each message twice, and TenTap gives it an id there for that reason.
  if (id !== undefined && data === lastMessage) return;
  lastMessage = data;
  if (message.type === 'post-command') editor.send(message.payload);
}

// iOS delivers to the window, and Android to the document.
window.addEventListener('message', receive);
document.addEventListener('message', receive);

// On Android, TenTap's start-up script may run after this one.
const waiting = setInterval(() => {
  if (!('contentInjected' in window)) return;
  clearInterval(waiting);
  post({ type: 'editor-ready' });
}, 5);
