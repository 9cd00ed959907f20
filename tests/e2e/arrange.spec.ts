import type { Locator } from '@playwright/test';
import { photosOf, type BodyBlock } from '@porchlight/common/contracts/postBody';
import { rowsOf } from '@porchlight/common/rules/photoRows';
import { putFingerDown, swipe } from '../support/fingers';
import { makePhoto, uploadPhoto } from '../support/photos';
import { bodyOf, paragraph, photoNode, publish } from '../support/posts';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

/** Each word of an outline is a row: a capital is a paragraph, and each small letter a photo's caption. */
async function arrange({ server, open }, outline: string, options: object) {
  const ana = await server.signUp('Ana');
  const { id: groupId } = await ana.gather('Lake crew');
  const picture = await makePhoto(60, 60);
  const blocks: BodyBlock[] = [];
  for (const [row, word] of outline.split(' ').entries()) {
    for (const caption of word) {
      const attrs = { caption, row, size: word[1] ? 'small' : 'full' } as const;
      blocks.push(
        /[A-Z]/.test(word)
          ? paragraph(word)
          : photoNode((await uploadPhoto(ana, groupId, 'post', picture)).id, attrs),
      );
    }
  }
  const post = await publish(ana, groupId, { body: bodyOf(...blocks) });
  const page = await open(ana, `groups/${groupId}/write?postId=${post.id}`, options);
  const editor = editorOn(page);
  await editor.text.waitFor();
  await editor.button('Arrange').click();
  const screen: Locator = page.getByRole('dialog', { name: 'Arrange' });
  const button = (name: string) => screen.getByRole('button', { name, exact: true });
  await button('Done').click({ trial: true });

  async function shown() {
    const rows: string[] = [];
    for (const label of await screen
      .getByRole('checkbox')
      .evaluateAll((all) => all.map((item) => item.ariaLabel!))) {
      const [, name, row] = /(\w) · Row (\d+)/.exec(label) ?? [];
      if (row) rows[+row] = (rows[+row] ?? '') + name;
    }
    return rows.filter(Boolean).join(' ');
  }
  return {
    page,
    screen,
    button,
    item: (name: string) => screen.getByRole('checkbox', { name: new RegExp(`(^| )${name} · Row`) }),
    grip: (row: number) => screen.getByRole('checkbox', { name: new RegExp(`^Row ${row} `) }),
    held: screen.getByTestId('heldItem'),
    expectRows: (rows: string) => expect.poll(shown).toContain(rows),
    async save() {
      await button('Done').click();
      await editor.button('Save').click();
      const { body } = await editor.published(ana);
      const words = rowsOf(body.content).map(
        (row: any) => row.photos?.map((photo) => photo.caption).join('') ?? row.content[0].text,
      );
      return { outline: words.join(' '), photos: photosOf(body) };
    },
  };
}

async function pointIn(part: Locator, across = 0.5, down = 0.5) {
  const { x, y, width, height } = (await part.boundingBox())!;
  return { x: x + width * across, y: y + height * down };
}

test('a finger holds and drags photos, rows and paragraphs, scrolls at the edge, and otherwise just scrolls', async ({
  server,
  open,
}) => {
  const { page, button, item, grip, held, expectRows, save } = await arrange(
    { server, open },
    'T ab c U d e f g h i j k l m',
    { hasTouch: true, isMobile: true },
  );
  async function hold(from: Locator, to: { x: number; y: number }) {
    const finger = await putFingerDown(page, await pointIn(from));
    await expect(held).toBeVisible();
    await finger.moveTo(to);
    return finger;
  }

  await (await hold(item('c'), await pointIn(item('a'), 1))).lift();
  await expectRows('T acb U d');
  await (await hold(item('a'), await pointIn(item('U'), 0.5, 0.9))).lift('touchCancel');
  await expect(held).toBeHidden();
  await (await hold(item('b'), await pointIn(item('T'), 0.5, 0.4))).lift();
  await expectRows('b T ac U d');
  await (await hold(item('U'), await pointIn(item('T'), 0.5, 0.1))).lift();
  await expectRows('b U T ac d');
  await button('Undo').tap();
  await expectRows('b T ac U d');

  let finger = await putFingerDown(page, await pointIn(grip(3)));
  await finger.moveTo(await pointIn(item('U'), 0.9, 0.9));
  await finger.lift();
  await expectRows('b T U ac d');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);

  finger = await hold(item('b'), await pointIn(button('Pairs')));
  await expect(item('m')).toBeInViewport({ ratio: 0.99 });
  await finger.lift();
  await expectRows('l m b');

  const before = await pointIn(item('l'));
  await swipe(page, before, 200);
  await expect.poll(async () => (await pointIn(item('l'))).y).toBeGreaterThan(before.y + 100);
  expect((await save()).outline).toBe('T U ac d e f g h i j k l m b');
});

test('a mouse, buttons and keys move things too, and a selection is styled, laid out or removed together', async ({
  server,
  open,
}) => {
  const { page, screen, button, item, expectRows, save } = await arrange({ server, open }, 'a b c T d e', {
    viewport: { width: 1280, height: 1400 },
  });
  const [from, to] = [await pointIn(item('c')), await pointIn(item('a'), 0.1)];
  expect((await pointIn(button('Magazine'), 0)).x).toBeGreaterThan((await pointIn(item('T'), 1)).x);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await page.mouse.up();
  await expectRows('ca b T d e');
  await expect(item('c')).not.toBeChecked();

  await button('Grid').click();
  await expectRows('cab T de');
  await button('Undo').click();
  await button('Undo').click();
  await expectRows('a b c T d e');
  await expect(button('Undo')).toBeDisabled();

  await item('e').click();
  await button('To the top').click();
  await button('Join below').click();
  await expectRows('ea b c T d');
  await item('T').click();
  await button('Earlier').click();
  await button('Earlier').click();
  await expectRows('ea T b c d');
  await expect(screen.getByRole('status')).toHaveText('T · Row 2 of 5');

  await item('T').focus();
  for (const key of ['Alt+ArrowUp', 'ArrowDown', 'ArrowDown', 'Alt+Shift+ArrowDown', 'Space'])
    await page.keyboard.press(key);
  await expectRows('T e ab c d');
  await expect(item('a')).toBeFocused();

  await button('Select').click();
  await item('e').click();
  await button('Remove').click();
  await item('c').click();
  await item('d').click();
  await button('Pairs').click();
  await screen.getByRole('radio', { name: 'Arch' }).click();
  const end = await pointIn(screen.getByRole('group', { name: 'Corners' }), 0.99);
  await page.mouse.move(end.x, end.y);
  await page.mouse.down();
  await expect(item('d')).toHaveCSS('border-bottom-left-radius', '32px');
  await page.mouse.up();
  await button('Cancel').click();
  await item('b').click();
  await screen.getByRole('radio', { name: 'Medium' }).click();
  const styled = { size: 'small', shape: 'arch', cornerRadius: 32 };
  expect(await save()).toMatchObject({
    outline: 'T b cd',
    photos: [{ size: 'medium', cornerRadius: 12 }, styled, styled],
  });
});
