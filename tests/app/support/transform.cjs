// Babel takes minutes over the whole app, so it gets only what esbuild cannot do.
const { extname } = require('node:path');
const babelJest = require('babel-jest');
const { transformSync } = require('esbuild');

const isFlow = (source) => source.includes('@flow');
const hasWorklets = (source, file) =>
  !/react-native-(reanimated|worklets)/.test(file) && /'worklet'|\buse(Animated|Derived)[A-Z]/.test(source);
const hasMocksToHoist = (source) => source.includes('jest.mock(');

const babel = babelJest.createTransformer({
  babelrc: false,
  configFile: false,
  presets: ['babel-preset-expo'],
  caller: { name: 'metro', bundler: 'metro', engine: 'hermes' },
});

const withEsbuild = (source, file) =>
  transformSync(source, {
    // Under its own name, an .mjs file would import defaults as Node does, and not as Metro does.
    sourcefile: file.replace(/\.mjs$/, '.js'),
    loader: { '.ts': 'ts', '.tsx': 'tsx' }[extname(file)] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    sourcemap: !file.includes('node_modules') && 'inline',
    supported: { 'dynamic-import': false },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });

/** Jest caches each platform's files apart, though nearly all are the same. */
const transformed = new Map();

exports.createTransformer = ({ platform }) => ({
  process(original, file, options) {
    const source = original.replaceAll('process.env.EXPO_OS', `"${platform}"`);
    const key = file + source;
    if (!transformed.has(key)) {
      const needsBabel = [isFlow, hasWorklets, hasMocksToHoist].some((holds) => holds(source, file));
      transformed.set(key, (needsBabel ? babel.process : withEsbuild)(source, file, options).code);
    }
    return { code: transformed.get(key) };
  },
});
