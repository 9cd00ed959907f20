import type { EditorEvent, SendCommand } from '../../../device/editor';
import { element } from './dom';
import { EditorPage } from './EditorPage';
import { pageStyles } from './pageStyles';

document.head.append(element('style', '', pageStyles));

export interface MountedEditor {
  send: SendCommand;
  close(): void;
}

/**
 * The whole editor, on nothing but the DOM. It stays blank until it is sent `open`. Pasted and dropped pictures
 * are no JSON, so each host carries them to the app in its own way.
 */
export function mountEditor(
  root: HTMLElement,
  emit: (event: EditorEvent) => void,
  onPictures: (pictures: Blob[]) => void,
): MountedEditor {
  let page: EditorPage | undefined;
  function close(): void {
    page?.close();
    page = undefined;
  }
  return {
    close,
    send(command) {
      if (command.type !== 'open') return page?.run(command);
      close();
      page = new EditorPage(root, command, emit, onPictures);
    },
  };
}
