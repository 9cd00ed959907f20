/** What `attempt` gives for a refused call, to match against. */
export const refusal = (status: number, code: string, fields?: object) => ({
  status,
  body: { error: { code, ...(fields && { fields }) } },
});
