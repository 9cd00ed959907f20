/** Status 0 stands for no answer. */
export interface ServerAnswer {
  status: number;
  data?: unknown;
}
