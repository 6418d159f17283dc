import type {Session} from '@replywren/contract';
import type {ReactElement, ReactNode} from 'react';
import {Logo} from '../../../components/Controls/Logo';
import {useTestLogin} from './control';
import {Button} from './Controls/Button';
import {Problem} from './Controls/Problem';
import styles from './Guide.module.css';
import {type Progress, useProgress} from './useProgress';

const STEPS: {step: Progress['step']; label: string}[] = [
  {step: 'signIn', label: 'Sign in'},
  {step: 'connect', label: 'Connect'},
  {step: 'automate', label: 'Pick a word'},
  {step: 'comment', label: 'Comment'},
];

const adviceFor = (progress: Progress): ReactNode => {
  switch (progress.step) {
    case 'signIn':
      return (
        <>
          <b>You sell pottery, and that is your phone.</b> Sign in with one
          click, or type any address and find its code in the mailbox.
        </>
      );
    case 'connect':
      return (
        <>
          On the phone, open <b>Accounts</b>, tap <b>Connect Instagram</b>, then{' '}
          <b>Allow</b>.
        </>
      );
    case 'automate':
      return (
        <>
          Open <b>Automations</b> and tap <b>New automation</b>. Type{' '}
          <b>price</b> as the word, write any message, and <b>Save</b>.
        </>
      );
    case 'comment':
      return progress.failure ? (
        <>
          That comment got no message: <b>{progress.failure}</b>. Tap it under{' '}
          <b>Activity</b> to see what to do.
        </>
      ) : (
        <>
          Now be the buyer: under the post below, send a comment with{' '}
          <b>{progress.word ?? 'any word'}</b> in it, and watch the messages.
        </>
      );
    case 'done':
      return (
        <>
          <b>The buyer got your message.</b> A visitor is answered once per post
          a day, so change either to go again. Try adding a button, or open{' '}
          <b>Shop</b> to make things go wrong.
        </>
      );
  }
};

interface GuideProps {
  onTestLogin: (session: Session) => void;
}

export const Guide = ({onTestLogin}: GuideProps): ReactElement => {
  const progress = useProgress();
  const testLogin = useTestLogin(onTestLogin);

  return (
    <header className={styles.guide}>
      <h1>
        <Logo size={32} />
        Replywren <span>playground</span>
      </h1>
      {progress && (
        <ol aria-label="Steps">
          {STEPS.map(({step, label}) => (
            <li key={step} aria-current={step === progress.step && 'step'}>
              {label}
            </li>
          ))}
        </ol>
      )}
      <div className={styles.advice} data-step={progress?.step}>
        <div role="status" aria-label="Next step">
          {progress && adviceFor(progress)}
          <Problem error={testLogin.error} />
        </div>
        {progress?.step === 'signIn' && (
          <Button
            primary
            disabled={testLogin.isPending}
            onClick={() => testLogin.mutate()}>
            Sign in as the test seller
          </Button>
        )}
      </div>
    </header>
  );
};
