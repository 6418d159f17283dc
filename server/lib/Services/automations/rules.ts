import type {AutomationRecord} from '../../../types/records';
import {compileRule, type Rule} from '../../Helpers/choosing';
import {listAccountAutomations} from '../../Store/automations';
import type {Context} from '../context';

export type ActiveRule = Rule<AutomationRecord>;

export const activeRules = ({db}: Context, accountId: string): ActiveRule[] =>
  db.cached(`rules:${accountId}`, () =>
    listAccountAutomations(db, accountId)
      .filter(({active}) => active)
      .map(compileRule),
  );
