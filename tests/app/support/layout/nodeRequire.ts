/** Node's own `require`. Under Jest's, Yoga has no `import.meta`, and fontkit gets Expo's UTF-8-only TextDecoder. */
export const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
