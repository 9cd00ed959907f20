import dayjs from 'dayjs';
import { calendarState } from './calendarState';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.style.cssText = css;
  made.append(...children);
  return made;
}

/** Plays the phone's own settings and calendar app, outside Porchlight: the permission switch, and the events. */
export function openSettingsPanel(onClose: () => void): void {
  const permission = element('input', 'width:24px;height:24px');
  Object.assign(permission, { type: 'checkbox', role: 'switch', checked: calendarState.getState().allowed });
  permission.onchange = () => calendarState.setState({ allowed: permission.checked, asked: true });

  const list = element('ul', 'margin:0 0 16px;padding-left:20px;line-height:1.6');
  const draw = (): void =>
    list.replaceChildren(
      ...calendarState
        .getState()
        .events.map(({ title, start }) =>
          element('li', '', `${title}, ${dayjs(start).format('D MMM HH:mm')}`),
        ),
    );
  draw();
  const stopDrawing = calendarState.subscribe(draw);

  const back = element('button', 'width:100%;min-height:44px;font:inherit', 'Back to Porchlight');
  const panel = element(
    'dialog',
    'color-scheme:light dark;width:300px;padding:20px;border:1px solid gray;border-radius:16px;font:15px system-ui',
    element('h2', 'margin:0;font-size:18px', 'Stand-in device calendar'),
    element(
      'label',
      'display:flex;align-items:center;justify-content:space-between;min-height:56px',
      'Allow calendar access',
      permission,
    ),
    list,
    back,
  );
  panel.ariaLabel = 'Stand-in device calendar';
  back.onclick = () => panel.close();
  panel.onclose = () => {
    stopDrawing();
    panel.remove();
    onClose();
  };
  document.body.append(panel);
  panel.showModal();
}
