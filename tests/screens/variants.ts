/** Each reader walks through a demo of their own. */
export const readers = { en: 'en-GB', pl: 'pl-PL', ko: 'ko-KR', names: 'en-US', large: 'en-GB' };
export type Reader = keyof typeof readers;

export const windows = {
  390: { width: 390, height: 844 },
  320: { width: 320, height: 640 },
  desktop: { width: 1280, height: 800 },
};

const wanted = new RegExp(process.env.VARIANTS ?? '');

/** The ways that each of a reader's scenes is captured, named like `pl-320-dark`. */
export const allVariantsOf = (reader: string) =>
  Object.entries(windows).flatMap(([size, viewport]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${reader}-${size}-${colorScheme}`,
      viewport,
      colorScheme,
    })),
  );

export const wantedVariantsOf = (reader: string) =>
  allVariantsOf(reader).filter(({ name }) => wanted.test(name));
