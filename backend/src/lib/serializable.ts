/** A contract's type before JSON, when an instant may still be a Date. */
export type Serializable<Value> = string extends Value
  ? Value | Date
  : Value extends object
    ? { [Key in keyof Value]: Serializable<Value[Key]> }
    : Value;
