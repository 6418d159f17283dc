import type {Command} from '@replywren/contract/dev/commands';
import type {ReactElement} from 'react';
import {useCommand} from '../control';
import {Button} from '../Controls/Button';
import {Problem} from '../Controls/Problem';
import {Row} from '../Controls/Row';

interface CommandRowProps {
  label: string;
  verb: string;
  hint: string;
  /** Takes the hint's place until the focus moves on. */
  done: string;
  command: Command;
}

export const CommandRow = ({
  label,
  verb,
  hint,
  done,
  command,
}: CommandRowProps): ReactElement => {
  const {mutate, reset, isSuccess, error} = useCommand();
  return (
    <div role="group" aria-label={label}>
      <Row label={label} hint={isSuccess ? `Done. ${done}` : hint}>
        <Button onClick={() => mutate(command)} onBlur={reset}>
          {verb}
        </Button>
      </Row>
      <Problem error={error} />
    </div>
  );
};
