import {everyScreen} from '../../support/everyScreen';

/** The stack's `navigation` prop, found by climbing React's tree from a screen. */
function stackOf(phone) {
  return phone
    .heading(/./)
    .first()
    .evaluateHandle(heading => {
      const key = Object.keys(heading).find(name =>
        name.includes('reactFiber'),
      );
      let fiber = heading[key];
      while (fiber.memoizedProps?.navigation?.getState().type !== 'stack') {
        fiber = fiber.return;
      }
      return fiber.memoizedProps.navigation;
    });
}

/** Opens each screen in turn, whether or not what leads to it has loaded. */
export async function* walkEveryScreen(phone, athlete) {
  const stack = await stackOf(phone);
  const {routeNames} = await stack.evaluate(({getState}) => getState());
  const get = async path => (await athlete.get(path)).body;
  for (const {title, route} of await everyScreen(routeNames, get)) {
    await stack.evaluate(({getState, reset}, next) => {
      const [tabs] = getState().routes;
      reset({routes: next.name === tabs.name ? [next] : [tabs, next]});
    }, route);
    yield title;
  }
}
