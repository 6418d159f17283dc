import {ERRORS, Refusal} from '../errors';
import {issueToken, requireToken, revokeGrant} from '../login/tokens';
import {pictureUrl} from '../pictures';
import type {Account, Owner, Person} from '../records';
import type {GraphCall, Handler} from './call';
import {selectFields, type View} from './fields';
import {pageOf} from './paging';

export const readInstagramProfile: Handler<Account> = (call, account) => {
  const profile = selectFields(
    {
      id: account.ownerId,
      user_id: account.id,
      username: account.name,
      name: account.name,
      account_type: 'BUSINESS',
      profile_picture_url: pictureUrl(call, account),
    },
    call.params.fields ?? 'id',
  );
  return call.quirks.wrappedAnswers ? {data: [profile]} : profile;
};

const pageView = (call: GraphCall, page: Account): View => ({
  id: page.id,
  name: page.name,
  picture: {data: {url: pictureUrl(call, page)}},
});

export const readPage: Handler<Account> = (call, page) =>
  selectFields(pageView(call, page), call.params.fields ?? 'name');

export const readOwner: Handler<Owner> = ({params}, {id, name}) =>
  selectFields({id, name}, params.fields ?? 'name');

export const listPermissions: Handler<Owner> = (_, owner) => ({
  data: [
    ...owner.grantedScopes.map(permission => ({permission, status: 'granted'})),
    ...owner.declinedScopes.map(permission => ({
      permission,
      status: 'declined',
    })),
  ],
});

export const deletePermissions: Handler<Owner> = ({world}, owner) => {
  revokeGrant(world, owner);
  return {success: true};
};

export const listPages: Handler<Owner> = (call, owner) => {
  const {world, params} = call;
  const userToken = requireToken(world, 'facebook', params.access_token);
  const seesBusiness = owner.grantedScopes.includes('business_management');
  // A Page token lasts only when it is fetched with a long-lived user token.
  const pageToken = (page: Account): string =>
    issueToken(world, owner, {
      accountId: page.id,
      longLived: userToken.longLived,
      expiresAt: userToken.longLived ? null : userToken.expiresAt,
    }).id;
  return pageOf(call, {
    edge: 'me/accounts',
    items: owner.sharedPageIds
      .map(id => world.accounts.get(id))
      .filter(page => seesBusiness || !page.inBusiness),
    newestFirst: false,
    largestPage: 100,
    show: page =>
      selectFields(
        {
          ...pageView(call, page),
          tasks: page.tasks,
          access_token: () => pageToken(page),
        },
        params.fields ?? 'name,tasks,access_token',
      ),
  });
};

/** A comment gives no consent to read a profile. A message or a tap does. */
export const readPerson: Handler<Person> = ({world, params}, person) => {
  if (person.lastWroteAt === null || person.blocksMessages) {
    throw new Refusal(ERRORS.noConsent);
  }
  return selectFields(
    {
      id: person.id,
      username: person.name,
      is_user_follow_business:
        (person.followShowsAt ?? Infinity) <= world.clock.now(),
    },
    params.fields ?? 'username',
  );
};
