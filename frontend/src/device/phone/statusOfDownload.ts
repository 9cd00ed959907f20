/** Both platforms give a refused download's status only in the error's message. 0 stands for no answer. */
export const statusOfDownload = (error: unknown): number =>
  Number(String(error).match(/has status:? (\d{3})/)?.[1] ?? 0);
