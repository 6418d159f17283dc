import {readFileSync} from 'node:fs';
import path from 'node:path';
import {LEGAL_PATHS} from '@replywren/contract';
import {Router} from 'express';
import Mustache from 'mustache';
import {assetPath} from '../assets';
import type {Settings} from '../types/settings';

const TITLES = {
  connected: 'Back to Replywren',
  'deletion-status': 'Your deletion request',
  'not-found': 'Page not found',
  privacy: 'Privacy policy',
  terms: 'Terms of service',
  deletion: 'Deleting your data',
};

interface Views {
  connected: {returnUrl: string};
  /** `completedOn` is the date as it is shown, or null while under way. */
  'deletion-status': {confirmationCode: string; completedOn: string | null};
  'not-found': object;
}

export interface Pages {
  legal: Router;
  render<Name extends keyof Views>(name: Name, view: Views[Name]): string;
}

const readTemplate = (name: string): string =>
  readFileSync(path.join(assetPath('pages'), `${name}.html`), 'utf8');

export const createPages = ({
  publicUrl,
  operatorName,
  supportEmail,
}: Settings): Pages => {
  const layout = readTemplate('layout');
  const contents = new Map(
    Object.keys(TITLES).map(name => [name, readTemplate(name)]),
  );

  const render = (name: keyof typeof TITLES, view: object): string =>
    Mustache.render(
      layout,
      {
        ...view,
        title: TITLES[name],
        paths: LEGAL_PATHS,
        publicUrl,
        operatorName,
        supportEmail,
      },
      () => contents.get(name),
    );

  const legal = Router();
  for (const name of ['privacy', 'terms', 'deletion'] as const) {
    const page = render(name, {});
    legal.get(LEGAL_PATHS[name], (_request, response) => {
      response.send(page);
    });
  }
  return {legal, render};
};
