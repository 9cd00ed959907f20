/* global document */
// Runs before the first paint, so that the page has the app theme's ground while the app itself loads.
{
  const { style } = document.documentElement;
  style.colorScheme = 'light dark';
  style.backgroundColor =
    JSON.parse(localStorage.getItem('appTheme'))?.state.look?.colours.bg ?? 'light-dark(#fff, #000)';
}
