const DefaultSequencer = require('@jest/test-sequencer').default;

const isSlowestFile = ({path}) => path.endsWith('failedCalls.test.ts');

/**
 * Without timings from an earlier run, Jest starts the largest files first. The slowest file is
 * small, so it would start near the end and leave the other cores idle.
 */
module.exports = class extends DefaultSequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort((a, b) => isSlowestFile(b) - isSlowestFile(a));
  }
};
