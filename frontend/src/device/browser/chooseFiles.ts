/** Opens the browser's file chooser. Empty when the user chooses nothing. */
export const chooseFiles = (accept: string, multiple = false): Promise<File[]> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input outside the page.
    document.body.append(input);
    input.click();
  });
