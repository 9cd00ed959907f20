import { Selection } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

/** A shorter one is an icon, or stands in for a picture that the page had yet to load. */
const SHORTEST_EMBEDDED = 2000;

const htmlOf = (data: DataTransfer): HTMLElement =>
  new DOMParser().parseFromString(data.getData('text/html'), 'text/html').body;

/** Word and Excel add a picture of the copied words, which is not what was meant. */
const filesOf = (data: DataTransfer | null): File[] =>
  data?.files.length && !htmlOf(data).textContent.trim() ? [...data.files] : [];

/** Documents carry their pictures inside the HTML. */
function embeddedPictures(data: DataTransfer | null): Blob[] {
  if (!data?.getData('text/html').includes('data:image/')) return [];
  return [...htmlOf(data).querySelectorAll('img')].flatMap(({ src }) => {
    const [, type, base64 = ''] = /^data:(image\/\w+);base64,([a-z\d+/]+)=*$/i.exec(src) ?? [];
    if (base64.length < SHORTEST_EMBEDDED || base64.length % 4 === 1) return [];
    return new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], { type });
  });
}

/** Not every system knows HEIC's type. */
export const isPicture = (file: Blob): boolean =>
  file.type.startsWith('image/') || (file instanceof File && /\.hei[cf]$/i.test(file.name));

/** Takes the files that are pasted or dropped anywhere on the page. A drop moves the caret to where it fell. */
export function listenForFiles(
  page: HTMLElement,
  view: EditorView,
  onFiles: (files: Blob[]) => void,
  signal: AbortSignal,
): void {
  function take(event: ClipboardEvent | DragEvent): void {
    const isDrop = event instanceof DragEvent;
    const files = filesOf(isDrop ? event.dataTransfer : event.clipboardData);
    if (!files.length) return;
    event.preventDefault();
    event.stopPropagation();
    const place = isDrop && view.posAtCoords({ left: event.clientX, top: event.clientY });
    if (place) view.dispatch(view.state.tr.setSelection(Selection.near(view.state.doc.resolve(place.pos))));
    onFiles(files);
  }
  page.addEventListener('paste', take, { signal, capture: true });
  page.addEventListener('drop', take, { signal, capture: true });
  page.addEventListener('paste', ({ clipboardData }) => onFiles(embeddedPictures(clipboardData)), { signal });
  // Outside the text, a browser would leave the app to show the file.
  page.addEventListener(
    'dragover',
    (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault(),
    { signal },
  );
}
