// Model-translated from the English.
export {accounts} from './accounts';
export {activity} from './activity';
export {automations} from './automations';
export {comments} from './comments';
export {common} from './common';
export {editor} from './editor';
export {insights} from './insights';
export {plan} from './plan';
export {settings} from './settings';
export {signIn} from './signIn';
