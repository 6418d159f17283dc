import type {Platform} from '@replywren/contract';
import type {Account, Comment, Owner, Person, Post} from '../records';
import type {CallKind} from '../script';
import type {Handler} from './call';
import * as comments from './comments';
import * as conversations from './conversations';
import {listPosts, readPost} from './posts';
import * as profiles from './profiles';
import {sendMessage} from './sending';
import {listSubscriptions, subscribe, unsubscribe} from './subscriptions';

export interface Nodes {
  owner: Owner;
  account: Account;
  post: Post;
  comment: Comment;
  person: Person;
  conversation: Person;
}

type Route<Node> = [kind: CallKind, handler: Handler<Node>, scope?: string];

/** For each type of node, its routes by method and edge. */
export type Routes = {
  [Type in keyof Nodes]: Record<string, Route<Nodes[Type]>>;
};

const BASIC = 'instagram_business_basic';
const COMMENTS = 'instagram_business_manage_comments';
const MESSAGES = 'instagram_business_manage_messages';

const subscriptionRoutes = (scope: string): Routes['account'] => ({
  'POST subscribed_apps': ['subscribe', subscribe, scope],
  'GET subscribed_apps': ['subscriptions', listSubscriptions, scope],
  'DELETE subscribed_apps': ['unsubscribe', unsubscribe, scope],
});

const messagingRoutes = (scope: string): Routes['account'] => ({
  'POST messages': ['message', sendMessage, scope],
  'GET conversations': ['conversations', conversations.findConversation, scope],
});

const conversationRoutes = (scope: string): Routes['conversation'] => ({
  GET: ['conversation', conversations.readConversation, scope],
  'GET messages': ['conversation', conversations.listMessages, scope],
});

export const ROUTES: Record<Platform, Routes> = {
  instagram: {
    owner: {},
    account: {
      GET: ['profile', profiles.readInstagramProfile, BASIC],
      'GET media': ['posts', listPosts, BASIC],
      ...subscriptionRoutes(BASIC),
      ...messagingRoutes(MESSAGES),
    },
    post: {
      GET: ['post', readPost, BASIC],
      'GET comments': ['comments', comments.listInstagramComments, COMMENTS],
    },
    comment: {
      'GET replies': ['replies', comments.listInstagramReplies, COMMENTS],
      'POST replies': ['publicReply', comments.replyPublicly, COMMENTS],
    },
    person: {GET: ['followCheck', profiles.readPerson, MESSAGES]},
    conversation: conversationRoutes(MESSAGES),
  },
  facebook: {
    owner: {
      GET: ['profile', profiles.readOwner],
      'GET permissions': ['permissions', profiles.listPermissions],
      'DELETE permissions': ['revoke', profiles.deletePermissions],
      'GET accounts': ['pages', profiles.listPages, 'pages_show_list'],
    },
    account: {
      GET: ['profile', profiles.readPage],
      'GET published_posts': ['posts', listPosts, 'pages_read_engagement'],
      'GET posts': ['posts', listPosts, 'pages_read_engagement'],
      ...subscriptionRoutes('pages_manage_metadata'),
      ...messagingRoutes('pages_messaging'),
    },
    post: {
      GET: ['post', readPost, 'pages_read_engagement'],
      'GET comments': [
        'comments',
        comments.listFacebookComments,
        'pages_read_user_content',
      ],
    },
    comment: {
      'GET comments': [
        'replies',
        comments.listFacebookReplies,
        'pages_read_user_content',
      ],
      'POST comments': [
        'publicReply',
        comments.replyPublicly,
        'pages_manage_engagement',
      ],
    },
    person: {},
    conversation: conversationRoutes('pages_messaging'),
  },
};
