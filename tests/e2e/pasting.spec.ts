import type { Locator } from '@playwright/test';
import { makePhoto } from '../support/photos';
import { editorOn } from './support/editor';
import { expect, test } from './support/fixtures';

const wordItem = (level: number, marker: string, text: string) =>
  `<p style="mso-list:l0 level${level} lfo1"><![if !supportLists]><span style="mso-list:Ignore">${marker}&nbsp;</span><![endif]>${text}</p>`;

const bring = (target: Locator, how: 'paste' | 'drop', bytes: Buffer, type = 'image/jpeg', html = '') =>
  target.evaluate(
    (element, { how, bytes, type, html }) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], 'file', { type }));
      data.setData('text/html', html);
      const { left, top } = element.getBoundingClientRect();
      const init = { bubbles: true, cancelable: true, clientX: left + 1, clientY: top + 8 };
      element.dispatchEvent(
        how === 'drop'
          ? new DragEvent(how, { ...init, dataTransfer: data })
          : new ClipboardEvent(how, { ...init, clipboardData: data }),
      );
    },
    { how, bytes: [...bytes], type, html },
  );

test('sums, verses, tables, nested lists, links and right-to-left text stay as they were written', async ({
  server,
  open,
}) => {
  const ana = await server.signUp('Ana');
  const page = await open(ana, `groups/${(await ana.gather('Lake crew')).id}/write`);
  const editor = editorOn(page);
  const lines = editor.text.locator('> p');
  await editor.title.fill('טיול 2027!');
  await editor.text.pressSequentially('2 * 3 * 4 == 24 == 4 * 6, *really*\n');
  await editor.paste('5 tents * 2 poles * 3, _a_ and **b**\n', 'text/plain');
  await editor.paste('Up at five\r\nBoots on\r\n \r\nHome by ten\r\n\r\n', 'text/plain');
  await editor.paste('宿 https://example.com/hut。朝に会おう', 'text/plain');
  await page.keyboard.type('\nhttps://example.com/bus、あとで \n');
  await editor.paste(
    '<div>Dear all</div><div><br></div><p>The list</p><br><table><tr><th>Who</th><th>Brings</th><th></th></tr><tr><td><p>Mo</p></td><td></td><td><p><b>tea</b></p></td></tr></table>',
  );
  expect(await lines.allInnerTexts()).toEqual([
    '2 * 3 * 4 == 24 == 4 * 6, really',
    '5 tents * 2 poles * 3, _a_ and **b**',
    'Up at five\nBoots on',
    'Home by ten',
    '宿 https://example.com/hut。朝に会おう',
    'https://example.com/bus、あとで ',
    'Dear all',
    '\n',
    'The list',
    '\n',
    'Who | Brings',
    'Mo | | tea',
  ]);
  await expect(editor.text.locator('em, strong')).toHaveText(['really', 'tea']);
  const links = ['https://example.com/hut', 'https://example.com/bus'];
  await expect(editor.text.locator('a')).toHaveText(links);
  expect(await editor.text.locator('a').evaluateAll((all) => all.map((a) => a.getAttribute('href')))).toEqual(
    links,
  );

  await page.keyboard.type('\n');
  await editor.paste(
    wordItem(1, '3.', 'Food') +
      wordItem(2, 'o', 'Rice') +
      wordItem(3, 'i.', 'Brown') +
      wordItem(2, 'o', 'Salt') +
      wordItem(1, '4.', 'Maps') +
      '<p>Then</p>' +
      wordItem(1, '·', 'אוהל של Mo!'),
  );
  await expect(editor.text.locator('> ol[start="3"] > li > p')).toHaveText(['Food', 'Maps']);
  await expect(editor.text.locator('ol ul > li > p')).toHaveText(['Rice', 'Salt']);
  await expect(editor.text.locator('ol ul ol p')).toHaveText(['Brown']);
  for (const part of [editor.title, editor.text.locator('> ul > li'), editor.text.locator('> ul p')])
    await expect(part).toHaveCSS('direction', 'rtl');
  await expect(lines.first()).toHaveCSS('direction', 'ltr');

  await editor.button('Publish').click();
  await editor.published(ana);
  await page.setViewportSize({ width: 390, height: 1200 });
  await expect(page.getByText('אוהל של Mo!')).toHaveCSS('direction', 'rtl');
  expect((await page.getByText('•').last().boundingBox())!.x).toBeGreaterThan(300);
});

test('a pasted or dropped picture becomes a photo, where it fell', async ({ server, open }) => {
  const ana = await server.signUp('Ana');
  const page = await open(ana, `groups/${(await ana.gather('Lake crew')).id}/write`);
  const editor = editorOn(page);
  await editor.title.fill('The hut');
  await editor.text.click();
  // A spreadsheet also puts a picture of its cells on the clipboard.
  await bring(editor.text, 'paste', await makePhoto(), 'image/png', '<p>Two nights</p>');
  await bring(editor.text, 'paste', await makePhoto(200, 50));
  await editor.paste(
    `<p>From a document</p><img src="data:image/jpeg;base64,${(await makePhoto(1200, 300)).toString('base64')}">`,
  );
  await bring(editor.text.locator('p').first(), 'drop', await makePhoto(300, 50));
  await bring(editor.title, 'drop', Buffer.from('%PDF'), 'application/pdf');
  await expect(page.getByText("That file isn't a photo.")).toBeVisible();
  await editor.text.locator('p').first().click();
  await editor.paste(`<span>From a page</span><img src="${server.url}/hut.jpg">`);
  await expect(page.getByText('pictures were left out')).toBeVisible();
  await editor.button('Publish').click();
  const { body, photos } = await editor.published(ana);
  expect(body.content.map(({ type }) => type)).toEqual(['photo', 'paragraph', 'photo', 'paragraph', 'photo']);
  expect(photos.map(({ width }) => width)).toEqual([300, 200, 1200]);
});
