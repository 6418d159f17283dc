import {
  compileTrigger,
  containsTrigger,
  readComment,
} from '../../lib/Helpers/matching';

export const matches = (word: string, comment: string) =>
  containsTrigger(readComment(comment), compileTrigger(word)!);

type Row = [trigger: string, matching: string[], notMatching?: string[]];

/** One test for each trigger, which names every comment that it gets wrong. */
export const describeMatching = (rule: string, rows: Row[]) =>
  describe(rule, () => {
    for (const [trigger, matching, notMatching = []] of rows) {
      test(trigger, () => {
        const comments = [...matching, ...notMatching];
        expect(comments.filter(text => matches(trigger, text))).toEqual(
          matching,
        );
      });
    }
  });
