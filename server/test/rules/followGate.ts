import type {AutomationFields} from '@replywren/contract';
import {openShop, type RigOptions} from '../support';

export const PROMPT = 'Follow us first, then tap.';
export const GATED = {requireFollow: true, followPrompt: PROMPT};

export const openGatedShop = async (
  fields?: Partial<AutomationFields>,
  options?: RigOptions,
) => {
  const scene = await openShop('instagram', options);
  await scene.shop.automate({...GATED, ...fields});
  return scene;
};
