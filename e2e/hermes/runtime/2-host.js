// What React Native's C++ runtime installs: logging, timers and the view tree.

/** Prints one line of JSON for runBundle.ts. */
globalThis.printEvent = (type, value) => globalThis.print(JSON.stringify({ type, value }));

const ERROR_LOG_LEVEL = 3;
const printError = (error) => globalThis.printEvent('error', error?.stack ?? String(error));

globalThis.RN$Bridgeless = true;
globalThis.RN$registerCallableModule = () => undefined;
globalThis.RN$handleException = (error) => printError(error) ?? true;
globalThis.RN$LegacyInterop_UIManager_getConstants = () => ({});
globalThis.RN$LegacyInterop_UIManager_getConstantsForViewManager = () => undefined;
globalThis.__nativeComponentRegistry__hasComponent = () => true;
globalThis.nativeLoggingHook = (message, level) => level >= ERROR_LOG_LEVEL && printError(message);

// Timers run on a simulated clock, so that a run ends without waiting for them.
const timersById = new Map();
let lastTimerId = 0;
let elapsedMs = 0;

globalThis.nativePerformanceNow = () => elapsedMs;
globalThis.setTimeout = (callback, delayMs = 0) => {
  timersById.set(++lastTimerId, { callback, dueMs: elapsedMs + delayMs });
  return lastTimerId;
};
globalThis.setImmediate = (callback) => setTimeout(callback);
globalThis.setInterval = () => ++lastTimerId;
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(elapsedMs), 16);
globalThis.clearTimeout = (id) => timersById.delete(id);
globalThis.clearInterval = globalThis.cancelAnimationFrame = clearTimeout;

globalThis.runTimers = (durationMs) => {
  while (timersById.size > 0) {
    const [id, timer] = [...timersById].reduce((first, next) =>
      next[1].dueMs < first[1].dueMs ? next : first,
    );
    if (timer.dueMs > durationMs) return;
    timersById.delete(id);
    elapsedMs = timer.dueMs;
    timer.callback();
  }
};

let rootNodes = [];
const cloneNode = (node, props, children) => ({
  props: { ...node.props, ...props },
  children: [...children],
});

const screenFrame = { x: 0, y: 0, width: 390, height: 844 };
const insets = { top: 0, right: 0, bottom: 0, left: 0 };
let dispatchEvent;

/** Some views render their children only after these events. Every view gets the screen's size. */
function createNode(_tag, viewName, _rootTag, props, fiber) {
  if (props?.onLayout) setTimeout(() => dispatchEvent(fiber, 'topLayout', { layout: screenFrame }), 1);
  if (viewName === 'RNCSafeAreaProvider') {
    setTimeout(() => dispatchEvent(fiber, 'topInsetsChange', { frame: screenFrame, insets }), 1);
  }
  return { props, children: [] };
}

globalThis.nativeFabricUIManager = {
  createNode,
  cloneNodeWithNewProps: (node, props) => cloneNode(node, props, node.children),
  cloneNodeWithNewChildren: (node) => cloneNode(node, {}, []),
  cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, props, []),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (childSet, child) => childSet.push(child),
  completeRoot: (_rootTag, childSet) => (rootNodes = childSet),
  registerEventHandler: (handler) => (dispatchEvent = handler),
  dispatchCommand: () => undefined,
  measure: () => undefined,
  measureLayout: (_node, _relativeNode, _onFailure, onSuccess) => onSuccess(...Object.values(screenFrame)),
  unstable_getCurrentEventPriority: () => undefined,
};

const listTexts = (node) => [node.props?.text ?? [], ...node.children.map(listTexts)].flat();
globalThis.listRenderedTexts = () => rootNodes.flatMap(listTexts);
