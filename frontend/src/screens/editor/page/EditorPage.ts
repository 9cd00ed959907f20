import type { Editor } from '@tiptap/core';
import type { EditorCommand, EditorEvent, PageTheme } from '../../../device/editor';
import { element } from './dom';
import { act, caretOf, setLink } from './formats';
import { addFont } from './pageFonts';
import { PageHead } from './PageHead';
import { PageOpening } from './PageOpening';
import { applyPageTheme } from './pageStyles';
import { isPicture, listenForFiles } from './pastedFiles';
import { PhotoHandles } from './PhotoHandles';
import { blocksIn, photoNode } from './photoNode';
import { photoRules, type PhotoFacts } from './photoRules';
import { PhotoSelection } from './PhotoSelection';
import { PhotoViews } from './PhotoViews';
import { Reporter } from './Reporter';
import { bodyOf, createTextEditor } from './textEditor';
import { textRules } from './textRules';

type Opening = Extract<EditorCommand, { type: 'open' }>;

/** One open post: joins the page's parts, and hands each command to the part that it is for. */
export class EditorPage {
  private readonly dom = element('div', 'post-page');
  private readonly closing = new AbortController();
  private readonly facts: PhotoFacts;
  private readonly reporter: Reporter;
  private readonly head: PageHead;
  private readonly opening: PageOpening;
  private readonly views: PhotoViews;
  private readonly handles: PhotoHandles;
  private readonly selection: PhotoSelection;
  private readonly editor: Editor;
  private theme?: PageTheme;

  constructor(
    root: HTMLElement,
    { writing, themeRadius }: Opening,
    private readonly emit: (event: EditorEvent) => void,
    private readonly onPictures: (pictures: Blob[]) => void,
  ) {
    this.facts = { themeRadius, measured: new Map() };
    this.reporter = new Reporter(emit, {
      title: () => this.head.title,
      body: () => bodyOf(this.editor),
      photoStyle: () => this.selection.lastStyle,
    });
    this.head = new PageHead({
      onTitle: () => this.reporter.noteChange('title'),
      onFocus: () => this.selection.leave(),
      onEnter: () => this.editor.view.focus(),
      onDetail: (detail) => emit({ type: 'detailPressed', detail }),
    });
    this.head.title = writing.title;
    this.opening = new PageOpening(this.head.dom, (mediaId) => emit({ type: 'pictureWanted', mediaId }));
    this.views = new PhotoViews(this.dom, {
      onChoose: (mediaId, means) => {
        this.head.blur();
        this.selection.choose(mediaId, means);
      },
      onRemove: (mediaId) => this.selection.run({ type: 'removePhotos', mediaIds: [mediaId] }),
      onRetry: () => emit({ type: 'retryWanted' }),
      onNear: (mediaId) => emit({ type: 'pictureWanted', mediaId }),
    });
    this.handles = new PhotoHandles(this.dom, this.views, {
      onChange: (mediaId, changes) =>
        this.selection.run({ type: 'changePhotos', mediaIds: [mediaId], changes }),
      onAddText: (mediaId) => this.selection.writeAbove(mediaId),
    });
    const text = element('div', 'text');
    this.dom.append(this.opening.dom, text);
    root.append(this.dom);
    this.editor = createTextEditor(text, writing.body, [
      photoNode((attrs) => this.views.createView(attrs)),
      photoRules(this.facts),
      textRules(() => emit({ type: 'pasteRefused' })),
    ]);
    this.selection = new PhotoSelection(
      this.editor,
      (photo) => {
        this.views.ring(photo?.mediaId);
        this.handles.choose(photo?.mediaId);
        this.reporter.emitIfChanged({ type: 'photoChosen', photo });
      },
      writing.photoStyle,
    );
    this.listen();
  }

  private listen(): void {
    const { editor, reporter } = this;
    const { signal } = this.closing;
    editor.on('update', ({ transaction }) => {
      this.layOut();
      // A change that only the photo rules made, as after an upload, leaves the writer's place alone.
      if (transaction.docChanged) this.views.revealAgain();
      reporter.noteChange('body');
      reporter.noteChange('photoStyle');
    });
    editor.on('transaction', ({ transaction }) => {
      this.selection.follow(transaction.docChanged);
      reporter.emitIfChanged({ type: 'caret', caret: caretOf(editor) });
    });
    listenForFiles(
      this.dom,
      editor.view,
      (files) => this.takeFiles(files),
      () => this.emit({ type: 'picturesLeftOut' }),
      signal,
    );
    window.addEventListener('pagehide', reporter.flush, { signal });
    document.addEventListener('visibilitychange', reporter.flush, { signal });
    document.addEventListener(
      'keydown',
      ({ key, isComposing }) => key === 'Escape' && !isComposing && this.leavePhoto(),
      { signal, capture: true },
    );
    // The page shrinks when the keyboard rises, which could leave the caret behind it.
    const resizes = new ResizeObserver(() => {
      if (editor.view.hasFocus() && editor.state.selection.empty) editor.commands.scrollIntoView();
    });
    resizes.observe(this.dom);
    signal.addEventListener('abort', () => resizes.disconnect());
  }

  private layOut(): void {
    const { doc } = this.editor.state;
    if (this.theme) this.opening.show({ type: 'doc', content: blocksIn(doc) }, this.theme);
    this.views.layOut(doc);
    this.handles.show();
  }

  private takeFiles(files: Blob[]): void {
    const pictures = files.filter(isPicture);
    if (pictures.length < files.length) this.emit({ type: 'fileRefused' });
    if (pictures.length) this.onPictures(pictures);
  }

  private leavePhoto(): void {
    if (this.selection.keyedId) this.views.focus(this.selection.keyedId);
    this.selection.leave();
  }

  /** Has the photo rules look again, outside the undo history. */
  private applyFacts(): void {
    this.editor.view.dispatch(this.editor.state.tr.setMeta('addToHistory', false));
  }

  run(command: Exclude<EditorCommand, Opening>): void {
    const { editor, views, head } = this;
    switch (command.type) {
      case 'setTheme':
        applyPageTheme(this.dom, command.theme);
        this.theme = views.theme = command.theme;
        return this.layOut();
      case 'addFont':
        return addFont(command.font);
      case 'setLabels':
        this.dom.lang = command.words.language;
        this.dom.style.setProperty('--hint', JSON.stringify(command.words.bodyHint));
        this.dom.style.setProperty('--topCaption', JSON.stringify(`${command.words.top} `));
        editor.view.dom.ariaLabel = command.words.body;
        head.setLabels(command.words);
        this.handles.setLabels(command.words);
        return views.setLabels(command.words);
      case 'setDetails':
        return head.setDetails(command.details);
      case 'setPartHeading':
        return head.setPartHeading(command.heading);
      case 'setHidden':
        return void this.dom.classList.toggle('unseen', command.hidden);
      case 'suggestTitle':
        head.title ||= command.title;
        return this.reporter.noteChange('title');
      case 'setTitleError':
        return head.showError(command.error);
      case 'setThemeRadius':
        this.facts.themeRadius = command.radius;
        return this.applyFacts();
      case 'setMeasured':
        this.facts.measured.set(command.photo.mediaId, command.photo);
        return this.applyFacts();
      case 'act':
        return act(editor, command.action);
      case 'setLink':
        return setLink(editor, command.href, command.text);
      case 'tryCorners':
        return this.handles.tryCorners(command.mediaId, command.radius);
      case 'showPicture':
        this.opening.showPicture(command.mediaId, command.address);
        return views.showPicture(command.mediaId, command.address);
      case 'noteUploads':
        return views.noteUploads(command.notes);
      case 'revealPhoto':
        return views.reveal(command.mediaId, command.coveredHeight);
      case 'leavePhoto':
        return this.leavePhoto();
      case 'blur':
        head.blur();
        editor.view.dom.blur();
        return this.selection.leave();
      case 'report':
        this.reporter.flush();
        return this.emit({ type: 'reported' });
      default:
        return this.selection.run(command);
    }
  }

  close(): void {
    this.reporter.flush();
    this.closing.abort();
    this.editor.destroy();
    this.views.destroy();
    this.dom.remove();
  }
}
