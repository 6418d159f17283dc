// The cases in this folder are model-labelled: no native speaker has checked them.
import cases from './cases.json';
import {matches} from './matches';

test.each(cases)(
  '$kind: $trigger in $comment is $match',
  ({trigger, comment, match}) => {
    expect(matches(trigger, comment)).toBe(match);
  },
);
