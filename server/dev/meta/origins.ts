import type {RequestListener} from 'node:http';
import {APPS, WEBHOOK_VERIFY_TOKEN} from './apps';
import type {Context} from './context';
import {serveGraph} from './graph/serve';
import {
  type MetaRequest,
  NOT_FOUND,
  readRequest,
  refusalReply,
  type Reply,
  type Silence,
} from './http';
import {serveConsent} from './login/consent';
import {servePicture} from './pictures';
import type {Script} from './script';

/** The settings that point a server at the stand-in at this address. */
export const settingsFor = (
  url: string,
  browserUrl = url,
): Record<string, string> => ({
  INSTAGRAM_LOGIN_URL: `${browserUrl}/instagram-login`,
  INSTAGRAM_TOKEN_URL: `${url}/instagram-token`,
  INSTAGRAM_GRAPH_URL: `${url}/instagram-graph`,
  FACEBOOK_LOGIN_URL: `${browserUrl}/facebook-login`,
  FACEBOOK_GRAPH_URL: `${url}/facebook-graph`,
  INSTAGRAM_APP_ID: APPS.instagram.id,
  INSTAGRAM_APP_SECRET: APPS.instagram.secret,
  META_APP_ID: APPS.facebook.id,
  META_APP_SECRET: APPS.facebook.secret,
  WEBHOOK_VERIFY_TOKEN,
});

/** Serves each of Meta's hosts under a path of its own. */
export const serveOrigins = (
  context: Context,
  script: Script,
): RequestListener => {
  const route = async (request: MetaRequest): Promise<Reply | Silence> => {
    switch (request.origin) {
      case 'instagram-login':
        return serveConsent(context, 'instagram', request);
      case 'facebook-login':
        return serveConsent(context, 'facebook', request);
      case 'instagram-token':
      case 'instagram-graph':
        return serveGraph(context, script, 'instagram', request);
      case 'facebook-graph':
        return serveGraph(context, script, 'facebook', request);
      case 'pictures':
        return servePicture(context, request);
      default:
        return NOT_FOUND;
    }
  };

  return async (incoming, response) => {
    const reply = await readRequest(incoming)
      .then(route)
      .catch(refusalReply)
      .catch((error: unknown): Reply => ({status: 500, body: String(error)}));
    if (reply === 'drop') {
      response.destroy();
    } else if (reply !== 'hang') {
      response.writeHead(reply.status, reply.headers).end(reply.body);
    }
  };
};
