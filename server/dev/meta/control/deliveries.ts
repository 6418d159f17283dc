import type {Account, Comment, Message, Person} from '../records';
import type {World} from '../world';

/** What the app really delivered, oldest first, whatever it was told. */
export interface Deliveries {
  messages(account: Account): Message[];
  messagesTo(person: Person): Message[];
  publicReplies(account: Account): Comment[];
  repliesTo(comment: Comment): Comment[];
}

export const createDeliveries = ({messages, comments}: World): Deliveries => ({
  messages: account => [...messages.by('appOf', account.id)],
  messagesTo: person =>
    messages.by('person', person.id).filter(({author}) => author === 'app'),
  publicReplies: account => [...comments.by('appOf', account.id)],
  repliesTo: ({id, parentId}) =>
    comments
      .by('parent', parentId ?? id)
      .filter(({author, answersId}) => author === 'app' && answersId === id),
});
