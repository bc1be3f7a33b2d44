// A part is one process of a test run: its `args` for Node, and how to read its output.

// With every core busy, helper threads only get in the way, and a small heap is collected too often.
// No run lasts long enough to repay the compiler's inlining.
const ON_A_BUSY_MACHINE = [
  '--single-threaded-gc',
  '--min-semi-space-size=32',
  '--max-semi-space-size=128',
  '--no-turbo-inlining',
];

const countIn = (text, pattern) => Number(pattern.exec(text)?.[1] ?? 0);

export const underNode = (files, options = []) => [
  {
    name: files.length > 1 ? `${files[0]} and others` : files[0],
    args: [
      ...ON_A_BUSY_MACHINE,
      ...options,
      '--test-reporter=spec',
      'scripts/test/together.js',
      ...files,
    ],
    countsIn: output => {
      const count = word =>
        countIn(output, new RegExp(`^ℹ ${word} (\\d+)$`, 'm'));
      // Node counts no failure for a file that has no tests, or that fails outside them.
      const brokenFiles = files.filter(
        file => !output.includes(`▶ ${file}`) || output.includes(`✖ ${file}`),
      );
      return {
        passed: Math.max(count('pass') - 1, 0),
        failed: Math.max(
          count('fail') + count('cancelled'),
          brokenFiles.length,
        ),
        // Node's own count leaves out a whole `describe` that is skipped.
        skipped: output.match(/^\s*﹣ /gm)?.length ?? 0,
      };
    },
  },
];

export const underJest = platform => [
  {
    name: `jest as ${platform}`,
    args: [
      ...ON_A_BUSY_MACHINE,
      'node_modules/jest/bin/jest.js',
      '--runInBand',
      '--testMatch=**/testing/together.js',
      `--selectProjects=${platform}`,
    ],
    countsIn: output => {
      const count = word =>
        countIn(output, new RegExp(`^Tests:.* (\\d+) ${word}`, 'm'));
      return {
        passed: count('passed'),
        failed: count('failed'),
        skipped: count('skipped'),
      };
    },
  },
];
