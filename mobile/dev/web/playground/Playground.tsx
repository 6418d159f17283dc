import type {Session} from '@replywren/contract';
import {type ReactElement, useReducer} from 'react';
import {phoneState} from '../phoneState';
import {useScene} from './control';
import {Guide} from './Guide';
import {PhoneFrame} from './PhoneFrame';
import styles from './Playground.module.css';
import {Stage} from './Stage';

export const Playground = (): ReactElement => {
  const scene = useScene();
  const [launch, relaunchApp] = useReducer((count: number) => count + 1, 0);

  const signIn = ({token}: Session): void => {
    phoneState.sessionToken.set(token);
    relaunchApp();
  };

  return (
    <main className={styles.playground}>
      <Guide onTestLogin={signIn} />
      <PhoneFrame key={launch} />
      <div className={styles.stage}>
        {scene ? (
          <Stage scene={scene} onRelaunch={relaunchApp} />
        ) : (
          <p role="status" className={styles.waiting}>
            Waiting for <code>npm run dev</code>…
          </p>
        )}
      </div>
    </main>
  );
};
