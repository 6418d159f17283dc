export interface GraphError {
  code: number;
  subcode?: number;
  /** 400 unless given. */
  status?: number;
  message?: string;
}

/** Meta's errors by name: those that the stand-in raises, and more to script. */
export const ERRORS = {
  deadToken: {code: 190, message: 'Error validating access token'},
  missingPermission: {code: 200, status: 403, message: 'Permissions error'},
  invalidParameter: {code: 100, message: 'Invalid parameter'},
  noSuchObject: {code: 100, subcode: 33, message: 'Object does not exist'},
  noSuchPerson: {code: 100, subcode: 2534014, message: 'No matching user'},
  noConsent: {code: 230, status: 500, message: 'User consent is required'},
  blocked: {code: 551, subcode: 1545041, message: 'Person unavailable'},
  textTooLong: {code: 100, subcode: 2534038, message: 'Message too long'},
  badMessage: {code: 100, subcode: 2534015, message: 'Invalid message data'},
  invalidComment: {code: 100, subcode: 2534025, message: 'Invalid comment'},
  buttonRefused: {code: 2, subcode: 1545133, message: 'Service unavailable'},
  instagramAlreadyReplied: {code: -1, subcode: 2534023, status: 500},
  instagramTooOld: {code: -1, subcode: 2534024},
  instagramWindowClosed: {code: 10, subcode: 2534022, status: 403},
  instagramThrottled: {code: 80002, message: 'Too many calls'},
  facebookAlreadyReplied: {code: 10900, message: 'Already replied to'},
  facebookTooOld: {code: 10901, message: 'Replying time expired'},
  facebookWindowClosed: {code: 10, subcode: 2018278, status: 403},
  facebookThrottled: {code: 32, message: 'Page request limit reached'},
  rateLimited: {code: 613, subcode: 2534040, message: 'Rate limit exceeded'},
  actionBlocked: {code: 368, message: 'Temporarily blocked'},
  messagesOff: {code: 200, subcode: 2534041, message: 'Access disabled'},
  otherApp: {code: 100, subcode: 2534037, message: 'Not the thread owner'},
  unknown: {code: 1, status: 500, message: 'An unknown error has occurred'},
} satisfies Record<string, GraphError>;

/** Thrown wherever Meta would refuse a call. */
export class Refusal extends Error {
  constructor(readonly error: GraphError) {
    super(error.message);
  }
}

export const invalid = (message: string): Refusal =>
  new Refusal({...ERRORS.invalidParameter, message});
