import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../Controls/Chip';
import {PostPicker} from '../PostPicker/PostPicker';
import {ChoiceField} from './ChoiceField';
import {ChosenPosts} from './ChosenPosts';
import {useDraftField, useEditing} from './editing';

export const PostsSection = (): ReactElement => {
  const {t} = useTranslation('editor');
  const {draft, account, editable, change} = useEditing();
  const {error} = useDraftField('postIds');
  const [picking, setPicking] = useState(false);
  const {scope, postIds} = draft;
  const hints = {
    all: undefined,
    selected: account ? undefined : t('posts.accountFirst'),
    next: t('posts.nextHint'),
  };

  return (
    <>
      <ChoiceField label={t('posts.label')} hint={hints[scope]} error={error}>
        <Chip
          role="radio"
          label={t('posts.all')}
          selected={scope === 'all'}
          disabled={!editable}
          onPress={() => change({scope: 'all'})}
        />
        <Chip
          role="radio"
          label={t('posts.selected')}
          selected={scope === 'selected'}
          disabled={!editable}
          onPress={() => {
            change({scope: 'selected'});
            setPicking(account !== undefined);
          }}
        />
        {scope === 'next' && (
          <Chip
            role="radio"
            label={t('posts.next')}
            selected
            disabled={!editable}
            onPress={() => change({scope: 'next'})}
          />
        )}
      </ChoiceField>
      {account && scope === 'selected' && (
        <ChosenPosts onPress={() => setPicking(true)} />
      )}
      {picking && (
        <PostPicker
          accountId={draft.accountId}
          chosen={postIds}
          onChange={chosen => change({postIds: chosen})}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};
