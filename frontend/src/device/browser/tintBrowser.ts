import type { TintSystem } from '../tintSystem';

const barColour = Object.assign(document.createElement('meta'), { name: 'theme-color' });

export const tintBrowser: TintSystem = (ground, scheme) => {
  Object.assign(document.documentElement.style, {
    backgroundColor: ground,
    colorScheme: scheme ?? 'light dark',
  });
  barColour.content = ground;
  // Of several such tags, a browser takes the first.
  document.head.prepend(barColour);
};
