import {fitsPlatform, type OutgoingMessage} from '@replywren/contract';
import type {EventRecord} from '../../../types/records';
import {addClicks} from '../../Store/events';
import {findLink, type Link, saveLink} from '../../Store/links';
import type {Context} from '../context';

export const LINK_PATH = '/l';

const CODE_LENGTH = 12;
/** Closing punctuation, and an emoji typed against a link, are not part of it. */
const LINK_IN_TEXT = /https:\/\/[\p{L}\p{M}\p{N}!#-;=?-_~]*[\p{L}\p{N}/=_-]/gu;

/** The message with its links led through our redirect, if it still fits then. */
export const withCountedLinks = (
  {db, sealer, settings}: Context,
  event: EventRecord,
  message: OutgoingMessage,
): OutgoingMessage => {
  const links: Link[] = [];
  const redirectTo = (url: string): string => {
    // Derived, so that a second attempt has the same text as the first.
    const code = sealer
      .digest(event.id + url)
      .replace(/[_-]/g, '')
      .slice(0, CODE_LENGTH);
    links.push({code, eventSeq: event.seq, url});
    return `${settings.publicUrl}${LINK_PATH}/${code}`;
  };
  const {text, button} = message;
  const counted = {
    text: text.replace(LINK_IN_TEXT, redirectTo),
    button: button?.url ? {...button, url: redirectTo(button.url)} : button,
  };
  if (links.length === 0 || !fitsPlatform(counted, event.platform)) {
    return message;
  }
  links.forEach(link => saveLink(db, link));
  addClicks(db, event.seq, 0);
  return counted;
};

/** Where a counted link leads. The buyer does not wait for the count to be written. */
export const followLink = (
  {db, activity}: Context,
  code: string,
  isPerson: boolean,
): string | undefined => {
  const link = findLink(db, code);
  if (link && isPerson) {
    activity.track(db.write(() => addClicks(db, link.eventSeq, 1)));
  }
  return link?.url;
};
