/** A contract's type before JSON, when an instant may still be a Date. */
export type Serializable<Value> = string extends Value
  ? Value | Date
  : Value extends object
    ? { [Key in keyof Value]: Serializable<Value[Key]> }
    : Value;

/** A reply that is JSON already. */
export class JsonText<Value> {
  /** Only for the type checker. */
  declare readonly value?: Value;

  constructor(readonly text: string) {}
}

export const serialize = (reply: unknown): string =>
  reply instanceof JsonText ? reply.text : JSON.stringify(reply);
