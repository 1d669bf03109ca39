/** Every view measures this, since nothing is laid out. So the pad's cells are 100 × 80. */
export const FRAME = { width: 300, height: 320 };

const withDescendants = (view) => [view, ...view.children.flatMap(withDescendants)];

export const textIn = (view) =>
  withDescendants(view)
    .map(({ props }) => props.text ?? '')
    .join('');

/** The native half of React Native's renderer. It holds the views, with the props that reach them. */
export function fakeViews() {
  let roots = [];
  let dispatch;
  const copy = (view, children, props = {}) => ({
    ...view,
    children: [...children],
    props: { ...view.props, ...props },
  });

  return {
    all: () => roots.flatMap(withDescendants),
    send: (view, type: string, event = {}) =>
      dispatch(view.fiber, type, { target: view.tag, ...event }),

    uiManager: {
      createNode: (tag, name, _root, props, fiber) => copy({ tag, name, fiber }, [], props),
      cloneNodeWithNewProps: (view, props) => copy(view, view.children, props),
      cloneNodeWithNewChildren: (view) => copy(view, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => copy(view, [], props),
      appendChild: (view, child) => view.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (views, child) => views.push(child),
      completeRoot: (_root, views) => (roots = views),
      registerEventHandler: (handler) => (dispatch = handler),
      setIsJSResponder() {},
    },
  };
}
