import {type ComponentType, createElement, useEffect, useState} from 'react';
import type * as laterScreens from './laterScreens';

type LaterScreens = typeof laterScreens;

let loaded: LaterScreens | undefined;

export const loadLaterScreens = async (): Promise<LaterScreens> =>
  (loaded ??= await import('./laterScreens'));

/**
 * A component whose code is not run at start-up. React's `lazy` would hold a
 * fallback for 300 ms at each first opening, even with the code at hand.
 */
export const deferred = <Props extends object>(
  pick: (screens: LaterScreens) => ComponentType<Props>,
): ComponentType<Props> =>
  function Deferred(props) {
    const [screens, setScreens] = useState(loaded);
    useEffect(() => {
      if (!screens) {
        loadLaterScreens().then(setScreens);
      }
    }, [screens]);
    return screens && createElement(pick(screens), props);
  };
