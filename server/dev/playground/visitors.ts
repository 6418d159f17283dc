import type {Visitor} from '@replywren/contract/dev/playground';
import type {Account, MetaStandIn, Person} from '../meta';

export const VISITORS: Visitor[] = [
  {handle: 'mira.buys', name: 'Mira Holt'},
  {handle: 'tomas_at_home', name: 'Tomás Vidal'},
  {handle: 'aiko.plants', name: 'Aiko Mori'},
];

/** The visitor as one account knows them. Any new handle is a new person. */
export const personAt = (
  meta: MetaStandIn,
  account: Account,
  handle: string,
): Person => {
  const visitor = VISITORS.find(known => known.handle === handle);
  const name =
    visitor && account.platform === 'facebook' ? visitor.name : handle;
  return (
    meta.world.people
      .by('account', account.id)
      .find(person => person.name === name) ?? meta.addPerson(account, {name})
  );
};
