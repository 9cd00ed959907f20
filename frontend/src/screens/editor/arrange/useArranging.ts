import { plainTextOf, type PhotoAttrs, type TextBlock } from '@porchlight/common/contracts/postBody';
import {
  changePhotos,
  photosInRow,
  rowIndexOf,
  rowsOf,
  type BodyRow,
  type PhotoChanges,
} from '@porchlight/common/rules/photoRows';
import type { PostLayout } from '@porchlight/common/rules/postLayouts';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { showError } from '../../../components/feedback';
import type { PhotoCommand } from '../../../device/editor';
import { joinFacts } from '../../../utils/text';
import { useDraftSession, useEditing } from '../sessionContext';
import type { DropTarget, ItemId } from './boardLayout';
import { moveTo, targetOf, type MoveName } from './moves';

/** The item that was last touched, which is kept in view. */
export interface Cursor {
  id: ItemId;
  takesFocus?: boolean;
}

/** These never change, so that the board draws only the items that did. */
export interface ItemActions {
  onPress(id: ItemId): void;
  onMove(id: ItemId, name: MoveName, byKey?: boolean): void;
  /** Takes the focus to the next or previous item. */
  onStep(id: ItemId, step: -1 | 1): void;
}

export interface Arranging {
  rows: BodyRow[];
  photos: PhotoAttrs[];
  /** One paragraph or row, or any number of photos. */
  selection: ItemId[];
  /** A tap adds to the selection, and does not replace it. */
  isSelecting: boolean;
  cursor?: Cursor;
  /** The layout that was applied last, until anything else is done. */
  layout?: PostLayout;
  /** What the last change did, for screen readers. */
  status?: string;
  canUndo: boolean;
  actions: ItemActions;
  /** Starts selecting several, with these. Without any, it ends that. */
  selectSeveral(mediaIds?: string[]): void;
  drop(id: ItemId, target: DropTarget): void;
  /** Draws a change without making it, until the next command. */
  tryOut(mediaIds: string[], changes: PhotoChanges): void;
  run(command: PhotoCommand): void;
  undo(): void;
}

export function firstWordsOf(block: TextBlock, t: TFunction): string {
  if (block.type === 'horizontalRule') return t('editor.tools.divider');
  return (
    /\S.{0,100}/u.exec(plainTextOf({ type: 'doc', content: [block] }))?.[0] ?? t('editor.arrange.emptyLine')
  );
}

/** What an item is and where it stands. */
export function describeItem(rows: BodyRow[], id: ItemId, t: TFunction): string {
  const index = typeof id === 'number' ? id : rowIndexOf(rows, id);
  const row = rows[index];
  const place = t('editor.arrange.row', { number: index + 1, total: rows.length });
  if (!row) return '';
  if (row.type !== 'photos') return joinFacts(firstWordsOf(row, t), place);
  if (id === index) return joinFacts(place, t('editor.drafts.photos', { count: row.photos.length }));
  const photos = rows.flatMap(photosInRow);
  const number = photos.findIndex(({ mediaId }) => mediaId === id) + 1;
  return joinFacts(
    t('editor.arrange.photo', { number, total: photos.length }),
    photos[number - 1]?.caption ?? '',
    place,
  );
}

export const itemsIn = (rows: BodyRow[]): ItemId[] =>
  rows.flatMap((row, index) => [...photosInRow(row).map(({ mediaId }) => mediaId), index]);

/** Changes go to the editor's page, as any edit does, so that they share its undo history and its saving. */
export function useArranging(): Arranging {
  const { t } = useTranslation();
  const session = useDraftSession();
  const body = useEditing(({ draft }) => draft.body);
  const hasHistory = useEditing(({ caret }) => caret.canUndo);
  const [chosen, setChosen] = useState<ItemId[]>([]);
  const [isSelecting, setIsSelecting] = useState(false);
  const [cursor, setCursor] = useState<Cursor>();
  const [last, setLast] = useState<{ command: PhotoCommand; id?: ItemId }>();
  // Undo stops where this screen began, since what was typed before would go unseen.
  const [steps, setSteps] = useState(0);
  const [trial, setTrial] = useState<{ mediaIds: string[]; changes: PhotoChanges }>();
  const rows = rowsOf(trial ? changePhotos(body.content, trial.mediaIds, trial.changes) : body.content);
  const items = itemsIn(rows);
  const selection = chosen.filter((id) => items.includes(id));

  function run(command: PhotoCommand, moved?: Cursor): void {
    const before = session.draft.body;
    setLast({ command, id: moved?.id });
    setCursor(moved);
    setTrial(undefined);
    session.send(command);
    session.collect().then((draft) => draft.body !== before && setSteps((count) => count + 1), showError);
  }

  function drop(id: ItemId, target: DropTarget, takesFocus?: boolean): void {
    const move = moveTo(rows, id, target);
    // Any other row's index may now name something else.
    setChosen(selection.flatMap((each) => (each === id ? move.id : typeof each === 'string' ? each : [])));
    run(move.command, { id: move.id, takesFocus });
  }

  const onPress = useLatestCallback((id: ItemId) => {
    const kept =
      isSelecting && typeof id === 'string' ? selection.filter((each) => typeof each === 'string') : [];
    setChosen(selection.includes(id) ? kept.filter((each) => each !== id) : [...kept, id]);
    setCursor({ id });
    setLast(undefined);
  });
  const onMove = useLatestCallback((id: ItemId, name: MoveName, byKey?: boolean) => {
    const target = targetOf(rows, id, name);
    if (target) drop(id, target, byKey);
  });
  const onStep = useLatestCallback((id: ItemId, step: -1 | 1) =>
    setCursor({ id: items[items.indexOf(id) + step] ?? id, takesFocus: true }),
  );

  function describeLast(): string | undefined {
    if (last?.id !== undefined) return describeItem(rows, last.id, t);
    if (last?.command.type === 'removePhotos')
      return t('editor.arrange.removed', { count: last.command.mediaIds.length });
    return last?.command.type === 'applyLayout' ? t('editor.layouts.applied') : undefined;
  }

  return {
    rows,
    photos: rows.flatMap(photosInRow),
    selection,
    isSelecting,
    cursor: cursor && items.includes(cursor.id) ? cursor : undefined,
    layout: last?.command.type === 'applyLayout' ? last.command.layout : undefined,
    status: describeLast(),
    canUndo: steps > 0 && hasHistory,
    actions: { onPress, onMove, onStep },
    drop,
    tryOut: (mediaIds, changes) => setTrial({ mediaIds, changes }),
    run,
    selectSeveral(mediaIds) {
      setIsSelecting(!!mediaIds);
      setChosen(mediaIds ?? []);
      setLast(undefined);
    },
    undo() {
      setSteps(steps - 1);
      setLast(undefined);
      setChosen(selection.filter((id) => typeof id === 'string'));
      session.send({ type: 'act', action: 'undo' });
      session.send({ type: 'report' });
    },
  };
}
