const numbers = (size: number, ...values: number[]) =>
  Buffer.concat(values.map((value) => Buffer.from(value.toString(16).padStart(2 * size, '0'), 'hex')));

function box(type: string, ...parts: (Buffer | string)[]) {
  const content = Buffer.concat([type, ...parts].map((part) => Buffer.from(part)));
  return Buffer.concat([numbers(4, content.length + 4), content]);
}

function boxIn(file: Buffer, type: string) {
  const at = file.indexOf(type) - 4;
  return file.subarray(at, at + file.readUInt32BE(at));
}

/** A HEIC of any size, laid out in tiles as phones write it. Each tile is the one picture in `heic`, not turned. */
export function tiledHeic(heic: Buffer, width: number, height: number, { turns = 0, mirror = false } = {}) {
  const tileSize = boxIn(heic, 'ispe');
  const [columns, rows] = [width / tileSize.readUInt32BE(12), height / tileSize.readUInt32BE(16)].map(
    Math.ceil,
  );
  const tiles = Array.from({ length: columns * rows }, (_, index) => index + 2);
  const grid = Buffer.concat([numbers(1, 0, 0, rows - 1, columns - 1), numbers(2, width, height)]);
  const picture = boxIn(heic, 'mdat').subarray(8);
  const [version0, count] = [numbers(4, 0), tiles.length + 1];
  const item = (id: number, type: string) =>
    box('infe', numbers(1, 2, 0, 0, id > 1 ? 1 : 0), numbers(2, id, 0), type, '\0');
  const place = (id: number, at: number, length: number) => [numbers(2, id, 0, 1), numbers(4, at, length)];
  const ofGrid = [3, 4, 0x85, ...(mirror ? [0x86] : [])];
  const head = (dataAt: number) =>
    Buffer.concat([
      boxIn(heic, 'ftyp'),
      box(
        'meta',
        version0,
        boxIn(heic, 'hdlr'),
        box('pitm', version0, numbers(2, 1)),
        box('iinf', version0, numbers(2, count), item(1, 'grid'), ...tiles.map((id) => item(id, 'hvc1'))),
        box('iref', version0, box('dimg', numbers(2, 1, tiles.length, ...tiles))),
        box(
          'iprp',
          box(
            'ipco',
            boxIn(heic, 'hvcC'),
            tileSize,
            boxIn(heic, 'colr'),
            box('ispe', numbers(4, 0, width, height)),
            box('irot', numbers(1, turns)),
            box('imir', numbers(1, 1)),
          ),
          box(
            'ipma',
            numbers(4, 0, count),
            numbers(1, 0, 1, ofGrid.length, ...ofGrid),
            ...tiles.flatMap((id) => [numbers(2, id), numbers(1, 3, 0x81, 2, 3)]),
          ),
        ),
        box(
          'iloc',
          version0,
          numbers(2, 0x4400, count),
          ...place(1, dataAt, grid.length),
          ...tiles.flatMap((id) => place(id, dataAt + grid.length, picture.length)),
        ),
      ),
    ]);
  return Buffer.concat([head(head(0).length + 8), box('mdat', grid, picture)]);
}
