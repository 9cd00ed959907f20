/** Matches what the system draws around the app to its theme. Without a `scheme`, the device's own holds. */
export type TintSystem = (ground: string, scheme?: 'light' | 'dark') => void;
