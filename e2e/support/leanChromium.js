// Flags that make Chromium use less CPU in tests, without changing how a page behaves.
// They change timings, so benchmarks must not use them.

const DISABLED_FEATURES = [
  // Each window would draw its address bar's menus in a process of their own.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'SpareRendererForSitePerProcess',
  // Each page load would get a new frame and compositor.
  'RenderDocument',
  // The allocator's use-after-free checks, and its release of memory that is soon needed again.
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

// A test's page closes before optimised code would win back its compile time.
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
  `--disable-features=${DISABLED_FEATURES.join()}`,
  `--js-flags=${V8.join(' ')}`,
];
