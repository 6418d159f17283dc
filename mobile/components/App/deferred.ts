import {type ComponentType, createElement, useEffect, useState} from 'react';
import type * as laterScreens from './laterScreens';

type LaterScreens = typeof laterScreens;

let loaded: LaterScreens | undefined;

const load = async (): Promise<LaterScreens> =>
  (loaded ??= await import('./laterScreens'));

/**
 * A component whose code is not run at start-up. The first to mount loads them
 * all, so the rest open at once, where React's `lazy` would suspend for each.
 */
export const deferred = <Props extends object>(
  pick: (screens: LaterScreens) => ComponentType<Props>,
): ComponentType<Props> =>
  function Deferred(props) {
    const [screens, setScreens] = useState(loaded);
    useEffect(() => {
      if (!screens) {
        load().then(setScreens);
      }
    }, [screens]);
    return screens && createElement(pick(screens), props);
  };
