import {TEXTS} from '../../../locales';
import type {UserRecord} from '../../../types/records';
import {planAt} from '../../Helpers/plan';
import {tallyReply} from '../../Store/tallies';
import {markLimitTold, setUsage} from '../../Store/users';
import type {Context} from '../context';
import {alertUser} from './notices';

export const countReply = (
  {db, clock}: Context,
  user: UserRecord,
  automationId: string,
): void => {
  const plan = planAt(user, clock.now());
  setUsage(db, user.id, plan, plan.repliesUsed + 1);
  tallyReply(db, automationId, plan.periodStart);
};

export const tellLimitOnce = (context: Context, user: UserRecord): void => {
  const {periodStart, periodEnd} = planAt(user, context.clock.now());
  if (markLimitTold(context.db, user.id, periodStart)) {
    const resetDate = new Date(periodEnd).toLocaleDateString(user.language, {
      dateStyle: 'long',
      timeZone: 'UTC',
    });
    alertUser(context, user, TEXTS[user.language].limitReached(resetDate), {
      screen: 'plan',
    });
  }
};
