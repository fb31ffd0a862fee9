import { APPLE_FRAMEWORK_FILES, runCompiler } from './swift-sources';

// Without Apple's frameworks the compiler finds syntax errors in these files, but no wrong names.
it.each(APPLE_FRAMEWORK_FILES)('%s parses', (file) => {
  expect(() => runCompiler('-parse', file)).not.toThrow();
});
