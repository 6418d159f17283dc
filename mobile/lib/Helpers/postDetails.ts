import {
  type AutomationFields,
  neededDetails,
  type PostDetails,
} from '@replywren/contract';

export const DETAILS = ['price', 'link'] as const;
export type Detail = (typeof DETAILS)[number];

/** Sets one detail of one post. A post with none left drops out of the list. */
export const withDetail = (
  list: PostDetails[],
  postId: string,
  detail: Detail,
  text: string,
): PostDetails[] => {
  const listed = list.some(details => details.postId === postId)
    ? list
    : [...list, {postId, price: null, link: null}];
  return listed
    .map(details =>
      details.postId === postId
        ? {...details, [detail]: text || null}
        : details,
    )
    .filter(({price, link}) => price || link);
};

/** The details that the texts need and this post does not have. */
export const lackingDetails = (
  fields: AutomationFields,
  details: PostDetails | undefined,
): Detail[] =>
  DETAILS.filter(
    name => !details?.[name]?.trim() && neededDetails(fields).includes(name),
  );

/** Those of the posts whose commenters would be skipped for a missing detail. */
export const postsLackingDetails = (
  fields: AutomationFields,
  postIds: string[],
): string[] => {
  const needed = lackingDetails(fields, undefined);
  const complete = new Set(
    fields.postDetails
      .filter(details => needed.every(name => details[name]?.trim()))
      .map(({postId}) => postId),
  );
  return needed.length === 0 ? [] : postIds.filter(id => !complete.has(id));
};
