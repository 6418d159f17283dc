import type {Command} from '@replywren/contract/dev/commands';
import {type ReactElement, type SyntheticEvent, useState} from 'react';
import {useCommand} from '../control';
import {Button} from '../Controls/Button';
import {Problem} from '../Controls/Problem';
import styles from './Composer.module.css';

interface ComposerProps {
  label: string;
  /** Texts that go out with one click. */
  suggestions?: string[];
  commandFor: (text: string) => Command;
}

export const Composer = ({
  label,
  suggestions,
  commandFor,
}: ComposerProps): ReactElement => {
  const [text, setText] = useState('');
  const {mutate, error} = useCommand();

  const send = (event: SyntheticEvent): void => {
    event.preventDefault();
    setText('');
    mutate(commandFor(text), {onError: () => setText(text)});
  };

  return (
    <form className={styles.composer} onSubmit={send}>
      {suggestions && (
        <div className={styles.suggestions}>
          {suggestions.map(suggestion => (
            <button
              key={suggestion}
              type="button"
              onClick={() => mutate(commandFor(suggestion))}>
              {suggestion}
            </button>
          ))}
        </div>
      )}
      <input
        type="text"
        dir="auto"
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <Button primary disabled={text.trim() === ''}>
        Send
      </Button>
      <Problem error={error} />
    </form>
  );
};
