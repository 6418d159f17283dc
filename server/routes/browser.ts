import {LEGAL_PATHS} from '@replywren/contract';
import {type Request, type Response, Router} from 'express';
import {isbot} from 'isbot';
import {toIso} from '../lib/Helpers/time';
import {finishLogin} from '../lib/Services/accounts/login';
import type {Context} from '../lib/Services/context';
import {readDeletionRequest} from '../lib/Services/erasure';
import {followLink, LINK_PATH} from '../lib/Services/log/clicks';
import {EXPORT_PATH, spendExportLink} from '../lib/Services/log/csvExport';
import {sendCsv} from './events';
import {limitClients} from './guards';
import {createPages} from './pages';

/** Meta fetches each link in a message to draw its preview, and browsers prefetch. */
const isPerson = (request: Request): boolean => {
  const agent = request.get('user-agent');
  const purpose =
    request.get('sec-purpose') ??
    request.get('purpose') ??
    request.get('x-purpose');
  return (
    request.method === 'GET' && !purpose && Boolean(agent) && !isbot(agent)
  );
};

/** What people open in a browser, where they have no session. */
export const browserRoutes = (context: Context): Router => {
  const pages = createPages(context.settings);
  const notFound = (response: Response): unknown =>
    response.status(404).send(pages.render('not-found', {}));

  return Router()
    .use(
      ['/connections/callback', EXPORT_PATH, LEGAL_PATHS.deletion],
      limitClients(),
    )
    .use(pages.legal)
    .get('/', (_request, response) =>
      response.redirect(context.settings.publicUrl + LEGAL_PATHS.privacy),
    )
    .get(
      '/connections/callback/:platform',
      async ({params, query}, response) => {
        const outcome = await finishLogin(context, {
          platform: params.platform,
          state: String(query.state),
          code: String(query.code ?? ''),
        });
        const link = new URL(context.settings.appReturnUrl);
        Object.entries(outcome).forEach(([name, value]) =>
          link.searchParams.set(name, value),
        );
        // Some browsers will not follow a redirect into an app, so the page links there too.
        response
          .status(302)
          .location(link.href)
          .send(pages.render('connected', {returnUrl: link.href}));
      },
    )
    .get(`${LINK_PATH}/:code`, (request, response) => {
      const url = followLink(context, request.params.code, isPerson(request));
      return url ? response.redirect(url) : notFound(response);
    })
    .get(`${EXPORT_PATH}/:secret`, async ({params}, response) => {
      const pass = await spendExportLink(context, params.secret);
      return pass
        ? sendCsv(context, response, pass.userId, pass.content)
        : notFound(response);
    })
    .get(`${LEGAL_PATHS.deletion}/:code`, ({params}, response) => {
      const deletion = readDeletionRequest(context, params.code);
      const completedOn = deletion?.completedAt
        ? toIso(deletion.completedAt).slice(0, 10)
        : null;
      return deletion
        ? response.send(
            pages.render('deletion-status', {
              confirmationCode: params.code,
              completedOn,
            }),
          )
        : notFound(response);
    });
};
