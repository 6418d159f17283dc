import {
  compileTrigger,
  containsTrigger,
  readComment,
} from '../../lib/Helpers/matching';

export const matches = (word: string, comment: string) =>
  containsTrigger(readComment(comment), compileTrigger(word)!);
