import type { Random } from './random';

/** Sky top, sky foot, sun, then land from far to near. */
export const lights = {
  dawn: ['#F9B66B', '#EE7B5E', '#FFF1DC', '#A5536A', '#63385C', '#2F2140'],
  noon: ['#7EC8F0', '#DDF3F5', '#FFFFFF', '#86B8A0', '#4F8A67', '#2B5440'],
  mint: ['#A8DADC', '#EAF4DC', '#FFFFFF', '#86AEA2', '#527A70', '#2E4B47'],
  rose: ['#F7B8CE', '#FFE9D2', '#FFFAF2', '#D596AC', '#9D6488', '#583A5E'],
  gold: ['#FFD98A', '#FFF3CF', '#FFFFFF', '#5CC0CF', '#219BB8', '#0E5A72'],
  frost: ['#A9C4EB', '#F4EEF6', '#FFFBEF', '#C3D0EA', '#8298C4', '#3D4F7D'],
  night: ['#101B3D', '#5A4F85', '#F1EEDC', '#39396A', '#24254A', '#12122A'],
} as const;

type Light = (typeof lights)[keyof typeof lights];

/** A scene is SVG on a 1000 by 1000 canvas, whose edges a photo's shape may crop. */
type Scene = (light: Light, random: Random) => string;

const LAMP = '#FFD27A';
const BRIGHTS = ['#E8574A', '#F6A623', '#2FA4A0', '#7B5BD6', '#F27FA5'];

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const disc = (x: number, y: number, r: number, fill: string, opacity = 1): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}" opacity="${opacity}"/>`;
const box = (x: number, y: number, width: number, height: number, fill: string, opacity = 1): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="2" fill="${fill}" opacity="${opacity}"/>`;
const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;
const at = (x: number, y: number, scale: number, drawing: string, turn = 0): string =>
  `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${turn})">${drawing}</g>`;

const sky: Scene = (light, { between }) => {
  const [x, y] = [between(260, 740), between(270, 380)];
  return (
    `<linearGradient id="sky" x2="0" y2="0.65"><stop stop-color="${light[0]}"/><stop offset="1" stop-color="${light[1]}"/></linearGradient>` +
    box(-5, -5, 1010, 1010, 'url(#sky)') +
    (light === lights.night
      ? times(90, () =>
          disc(between(0, 1000), between(0, 520), between(0.8, 2.4), '#FFFFFF', between(0.3, 1)),
        )
      : times(4, () =>
          at(
            between(150, 850),
            between(190, 330),
            between(0.6, 1.1),
            shape('M-16 0q9-9 16 0q7-9 16 0q-9-4-16 4q-7-8-16-4', light[5]),
          ),
        )) +
    times(3, (ring) => disc(x, y, 62 + ring * 38, light[2], ring ? 0.13 : 0.95))
  );
};

const peaks = (y: number, height: number, fill: string, { between }: Random): string =>
  shape(
    `M-200 1000${times(9, (step) => `L${step * 165 - between(100, 200)} ${y - (step % 2) * between(height / 2, height)}`)}V1000Z`,
    fill,
  );

const hill = (y: number, fill: string, { between }: Random): string =>
  shape(
    `M0 1000V${y}C300 ${y - between(40, 130)} 550 ${y + between(20, 90)} 1000 ${y - between(0, 60)}V1000Z`,
    fill,
  );

const pines = (count: number, y: number, scale: number, fill: string, { between }: Random): string =>
  times(count, () =>
    at(
      between(0, 1000),
      y + between(0, 30),
      scale * between(0.7, 1.2),
      shape('M0-150L24-95H12L38-48H20L50 0H6V40H-6V0H-50L-20-48H-38L-12-95H-24Z', fill),
    ),
  );

const glowing = (drawing: string): string =>
  times(3, (ring) => disc(0, -40, 110 + ring * 40, LAMP, 0.06)) + drawing;

const clearing =
  (drawing: string): Scene =>
  (light, random) =>
    sky(light, random) +
    peaks(600, 170, light[3], random) +
    pines(22, 690, 1.2, light[4], random) +
    box(-5, 690, 1010, 320, light[4]) +
    hill(770, light[5], random) +
    at(500, 790, 1.15, glowing(drawing));

export const scenes = {
  ridge: (light, random) =>
    sky(light, random) +
    peaks(560, 170, light[3], random) +
    peaks(690, 190, light[4], random) +
    hill(800, light[5], random),
  forest: (light, random) =>
    sky(light, random) +
    light
      .slice(3)
      .map(
        (fill, depth) =>
          pines(26 - depth * 8, 580 + depth * 150, 0.8 + depth * 0.55, fill, random) +
          hill(585 + depth * 150, fill, random),
      )
      .join(''),
  lake: (light, random) =>
    sky(light, random) +
    peaks(560, 150, light[4], random) +
    box(-5, 580, 1010, 430, light[3]) +
    times(34, () =>
      box(random.between(0, 950), random.between(595, 980), random.between(30, 130), 4, light[2], 0.35),
    ) +
    at(
      random.between(380, 620),
      740,
      1.2,
      shape('M-4-14V-170L-86-14Z', '#FFFDF7') +
        shape('M6-14V-135L66-14Z', random.pick(BRIGHTS)) +
        shape('M-92-4H84L52 28H-64Z', light[5]),
    ),
  cabin: clearing(
    box(44, -170, 22, 60, '#3A2420') +
      box(-95, -95, 190, 95, '#7A4632') +
      shape('M-122-88L0-180L122-88Z', '#EEF0FA') +
      box(-68, -68, 52, 40, LAMP) +
      box(20, -70, 42, 70, '#F2A950'),
  ),
  camp: clearing(
    shape('M-170 0L-60-150L50 0Z', '#F09A3E') +
      shape('M-98 0L-60-105L-22 0Z', '#FFE6A8') +
      shape('M120-4c-44-18-12-48 0-76c12 28 44 58 0 76', '#FF7A3C') +
      shape('M120-4c-20-10-6-24 0-38c6 14 20 28 0 38', LAMP) +
      box(88, -6, 64, 9, '#7A4632'),
  ),
  city: (light, random) =>
    sky(light, random) +
    times(15, (tower) => box(tower * 70 - 20, random.between(420, 600), 74, 600, light[3])) +
    times(9, (tower) => {
      const top = random.between(520, 720);
      const windows = times(39, (pane) =>
        box(
          tower * 116 + 8 + (pane % 3) * 30,
          top + 22 + Math.floor(pane / 3) * 38,
          16,
          20,
          LAMP,
          random.pick([0.08, 0.08, 0.9]),
        ),
      );
      return box(tower * 116 - 8, top, 108, 500, light[5]) + windows;
    }),
  balloons: (light, random) =>
    sky(light, random) +
    hill(730, light[3], random) +
    hill(820, light[4], random) +
    times(4, (index) =>
      at(
        250 + index * 170,
        random.between(440, 680),
        index === 1 ? 1.4 : random.between(0.45, 0.8),
        shape('M-14 0C-150-110-70-190 0-190S150-110 14 0Z', random.pick(BRIGHTS)) +
          shape('M-5 0C-56-110-30-190 0-190S56-110 5 0Z', '#FFF6E5') +
          box(-12, 12, 24, 20, light[5]),
      ),
    ),
  supper: (light, random) => {
    const dumpling =
      shape('M-52-118Q0-204 52-118Q0-92-52-118Z', '#FBEBC8') +
      shape('M-40-132Q0-196 40-132Q0-168-40-132Z', '#E3B56B');
    const bowl = disc(5, 7, 74, '#000000', 0.15) + disc(0, 0, 72, '#FFFDF7');
    return (
      times(8, (plank) => box(-5, plank * 126 - 4, 1010, 128, plank % 2 ? '#C98F5A' : '#D19A66')) +
      disc(510, 514, 252, '#000000', 0.15) +
      disc(500, 500, 250, light[3]) +
      disc(500, 500, 212, light[4]) +
      times(7, (index) => at(500, 500, 1.08, dumpling, index * 51.4 + random.between(-3, 3))) +
      disc(500, 500, 58, '#FFFDF7') +
      disc(500, 500, 46, '#4A2414') +
      times(26, () => disc(random.between(360, 640), random.between(360, 640), 5, '#5FAE4B')) +
      at(170, 270, 1, bowl + disc(0, 0, 56, '#D8432F')) +
      at(190, 760, 1, bowl + disc(0, 0, 56, '#8FBF5A')) +
      times(2, (stick) => at(850 + stick * 26, 300, 1, box(0, 0, 11, 440, light[5]), 5 + stick))
    );
  },
} satisfies Record<string, Scene>;
