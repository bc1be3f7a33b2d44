// Chromium's flags for tests, which leave out work that no page can see. Benchmarks must not use them.

const UNWANTED = [
  // Each window would draw its address bar's menus in a process of their own.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'SpareRendererForSitePerProcess',
  // Each page load would get a new frame and compositor.
  'RenderDocument',
  // The allocator's guards and its thrift, which hands back memory that is soon needed again.
  'PartitionAllocBackupRefPtr',
  'PartitionAllocMemoryReclaimer',
  'PartitionAllocSchedulerLoopQuarantine',
  // This list replaces Playwright's, so what it turns off is turned off again.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

// No page lives long enough to repay the optimising compilers.
const V8 = [
  '--no-opt',
  '--no-maglev',
  '--no-flush-bytecode',
  '--single-threaded-gc',
  '--min-semi-space-size=16',
  '--max-semi-space-size=64',
];

export const LEAN_CHROMIUM = [
  '--disable-gpu',
  '--in-process-gpu',
  '--disable-software-rasterizer',
  '--disable-site-isolation-trials',
  `--disable-features=${UNWANTED.join()}`,
  `--js-flags=${V8.join(' ')}`,
];
