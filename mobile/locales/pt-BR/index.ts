// Model-translated from the English.
export {common} from './common';
