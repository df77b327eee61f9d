/** The parts of a React fiber that this module reads. */
interface Fiber {
  type: { name?: string } | string | null;
  flags: number;
  child: Fiber | null;
  sibling: Fiber | null;
  alternate: Fiber | null;
}

/** React sets this flag on a fiber whose component function ran. */
const PERFORMED_WORK_FLAG = 1;

let renderedNames: string[] | undefined;

function collectRenderedNames(fiber: Fiber, names: string[]) {
  if (typeof fiber.type === 'function' && fiber.flags & PERFORMED_WORK_FLAG) {
    names.push(fiber.type.name);
  }
  // React keeps the previous children of a subtree that it skipped.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) collectRenderedNames(child, names);
}

/** Observes commits as React DevTools does. It must run before React's renderer is loaded. */
export function installRenderCounter() {
  Object.assign(globalThis, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot(_rendererId: number, root: { current: Fiber }) {
        if (renderedNames) collectRenderedNames(root.current, renderedNames);
      },
    },
  });
}

/** Returns the name of the component of each render that `action` causes. */
export async function recordRenders(action: () => Promise<unknown>) {
  const names: string[] = [];
  renderedNames = names;
  await action();
  renderedNames = undefined;
  return names;
}
