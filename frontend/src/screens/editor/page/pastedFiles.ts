import { Selection } from '@tiptap/pm/state';
import type { EditorView } from '@tiptap/pm/view';

/** A shorter one is an icon, or stands in for a picture that the page had yet to load. */
const SHORTEST_EMBEDDED = 2000;
/** In pixels. */
const LARGEST_ICON = 32;

const htmlOf = (data: DataTransfer): HTMLElement =>
  new DOMParser().parseFromString(data.getData('text/html'), 'text/html').body;

/** Word and Excel add a picture of the copied words, which is not what was meant. */
const filesOf = (data: DataTransfer | null): File[] =>
  data?.files.length && !htmlOf(data).textContent.trim() ? [...data.files] : [];

const isIcon = (picture: HTMLImageElement): boolean =>
  (['width', 'height'] as const).some((side) => Number(picture.getAttribute(side) ?? NaN) <= LARGEST_ICON);

/** Documents carry their pictures inside the HTML. Web pages only link to theirs, which the app may not fetch. */
function picturesIn(data: DataTransfer | null): { embedded: Blob[]; hasLinked: boolean } {
  const pictures =
    data && /<img/i.test(data.getData('text/html')) ? [...htmlOf(data).querySelectorAll('img')] : [];
  return {
    embedded: pictures.flatMap(({ src }) => {
      const [, type, base64 = ''] = /^data:(image\/\w+);base64,([a-z\d+/]+)=*$/i.exec(src) ?? [];
      if (base64.length < SHORTEST_EMBEDDED || base64.length % 4 === 1) return [];
      return new Blob([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], { type });
    }),
    hasLinked: pictures.some((picture) => !picture.src.startsWith('data:') && !isIcon(picture)),
  };
}

const dataOf = (event: ClipboardEvent | DragEvent): DataTransfer | null =>
  event instanceof DragEvent ? event.dataTransfer : event.clipboardData;

/** Not every system knows HEIC's type. */
export const isPicture = (file: Blob): boolean =>
  file.type.startsWith('image/') || (file instanceof File && /\.hei[cf]$/i.test(file.name));

/** Takes the files that are pasted or dropped anywhere on the page. A drop moves the caret to where it fell. */
export function listenForFiles(
  page: HTMLElement,
  view: EditorView,
  onFiles: (files: Blob[]) => void,
  onLinkedPictures: () => void,
  signal: AbortSignal,
): void {
  function take(event: ClipboardEvent | DragEvent): void {
    const files = filesOf(dataOf(event));
    if (!files.length) return;
    event.preventDefault();
    event.stopPropagation();
    const place = event instanceof DragEvent && view.posAtCoords({ left: event.clientX, top: event.clientY });
    if (place) view.dispatch(view.state.tr.setSelection(Selection.near(view.state.doc.resolve(place.pos))));
    onFiles(files);
  }
  function takeFromHtml(event: ClipboardEvent | DragEvent): void {
    const { embedded, hasLinked } = picturesIn(dataOf(event));
    onFiles(embedded);
    if (hasLinked) onLinkedPictures();
  }
  page.addEventListener('paste', take, { signal, capture: true });
  page.addEventListener('drop', take, { signal, capture: true });
  page.addEventListener('paste', takeFromHtml, { signal });
  page.addEventListener('drop', takeFromHtml, { signal });
  // Outside the text, a browser would leave the app to show the file.
  page.addEventListener(
    'dragover',
    (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault(),
    { signal },
  );
}
