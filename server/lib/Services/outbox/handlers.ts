import type {JobKind} from '../../../types/jobs';
import {rouseJobs} from '../automations/revision';
import {checkFollowAtComment, recheckFollow} from '../delivery/followChecks';
import {reviewWait} from '../delivery/followWait';
import {sendFollowUp, sendMessage} from '../delivery/messages';
import {sendPrompt, sendReprompt} from '../delivery/prompts';
import {sendPublicReply} from '../delivery/publicReplies';
import {findPost} from '../intake/nextPost';
import {sendMail, sendPush} from '../users/notices';
import {sendReplyDigest} from '../users/replyDigest';
import type {Handler} from './jobs';

export const HANDLERS: Record<JobKind, Handler> = {
  find_post: findPost,
  rouse: rouseJobs,
  follow_check: checkFollowAtComment,
  message: sendMessage,
  prompt: sendPrompt,
  wait: reviewWait,
  recheck: recheckFollow,
  reprompt: sendReprompt,
  follow_up: sendFollowUp,
  public_reply: sendPublicReply,
  reply_digest: sendReplyDigest,
  mail: sendMail,
  push: sendPush,
};
