import { photoAttrs, type BodyBlock, type PhotoAttrs } from '@porchlight/common/contracts/postBody';
import { Node as NodeExtension } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import type { NodeView } from '@tiptap/pm/view';

export interface PlacedPhoto {
  attrs: PhotoAttrs;
  position: number;
}

export const isPhoto = (node: Node): boolean => node.type.name === 'photo';

export function photosIn(doc: Node): PlacedPhoto[] {
  const photos: PlacedPhoto[] = [];
  doc.forEach(
    (node, position) => isPhoto(node) && photos.push({ attrs: node.attrs as PhotoAttrs, position }),
  );
  return photos;
}

export const findPhoto = (doc: Node, mediaId: string | undefined): PlacedPhoto | undefined =>
  photosIn(doc).find(({ attrs }) => attrs.mediaId === mediaId);

/** The row rules only move text about, so each text node travels through them inside an empty paragraph. */
export type PageBlock = BodyBlock & { node?: Node };

export const blocksIn = (doc: Node): PageBlock[] =>
  doc.children.map((node) =>
    isPhoto(node) ? { type: 'photo', attrs: node.attrs as PhotoAttrs } : { type: 'paragraph', node },
  );

/** Any page can put anything on the clipboard. */
function pastedAttrs(figure: HTMLElement): PhotoAttrs | false {
  try {
    return photoAttrs.parse(JSON.parse(figure.dataset.porchlightPhoto ?? ''));
  } catch {
    return false;
  }
}

export const photoNode = (createView: (attrs: PhotoAttrs) => NodeView): NodeExtension =>
  NodeExtension.create({
    name: 'photo',
    atom: true,
    addAttributes: () =>
      Object.fromEntries(
        Object.entries({
          mediaId: null,
          size: 'full',
          cornerRadius: 0,
          caption: '',
          themeCorners: false,
          cover: false,
          width: null,
          height: null,
          row: null,
          shape: null,
          ownShape: null,
          crop: null,
          turn: null,
          align: null,
          edgeToEdge: null,
        } satisfies Record<keyof PhotoAttrs, unknown>).map(([name, fallback]) => [
          name,
          { default: fallback, rendered: false, parseHTML: () => null },
        ]),
      ),
    parseHTML: () => [{ tag: 'figure[data-porchlight-photo]', getAttrs: pastedAttrs }],
    renderHTML: ({ node }) => ['figure', { 'data-porchlight-photo': JSON.stringify(node.attrs) }],
    addNodeView:
      () =>
      ({ node }) =>
        createView(node.attrs as PhotoAttrs),
  });
