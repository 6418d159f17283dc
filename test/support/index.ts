export {expect} from '@playwright/test';
export {PRICE_MESSAGE} from '../../dev/scriptedSeller';
export {test} from './fixtures';
export {Phone} from './phone';
