type Areas = Record<string, { words: object; errors: object }>;

type ErrorCodesOf<All extends Areas> = { [Name in keyof All]: keyof All[Name]['errors'] }[keyof All];

type Assembled<All extends Areas> = { [Name in keyof All]: All[Name]['words'] } & {
  errors: Record<ErrorCodesOf<All>, string>;
};

/** Puts each area's words under its name, and every area's errors together, since a code names no area. */
export function assemble<All extends Areas>(areas: All): Assembled<All> {
  const named = Object.entries(areas);
  return {
    ...Object.fromEntries(named.map(([name, { words }]) => [name, words])),
    errors: Object.fromEntries(named.flatMap(([, { errors }]) => Object.entries(errors))),
  } as Assembled<All>;
}
