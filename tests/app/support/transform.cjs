// Babel takes minutes over the whole app, so it gets only what esbuild cannot do.
const { extname } = require('node:path');
const babelCore = require('@babel/core');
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

const hasComponents = (source, file) =>
  /[\\/]frontend[\\/]src[\\/]/.test(file) && /\buse[A-Z]|ReactNode/.test(source);

const withReactCompiler = (source, filename) =>
  babelCore.transformSync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
    plugins: ['babel-plugin-react-compiler'],
  }).code;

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
      const compiled = hasComponents(source, file) ? withReactCompiler(source, file) : source;
      transformed.set(key, (needsBabel ? babel.process : withEsbuild)(compiled, file, options).code);
    }
    return { code: transformed.get(key) };
  },
});
