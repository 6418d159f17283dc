import {META_LIMITS} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {conversationOf} from '../../../lib/Helpers/conversation';
import {useColors} from '../../../styles/theme';
import {AppText} from '../../Controls/AppText';
import {Banner} from '../../Controls/Banner';
import {Card} from '../../Controls/Card';
import {useEditing} from './editing';
import {PreviewBubble} from './PreviewBubble';
import {PreviewComment} from './PreviewComment';

/** The conversation on the commenter's phone, composed as the server will. */
export const PreviewSection = (): ReactElement => {
  const {t} = useTranslation('editor');
  const {fields, account, sender} = useEditing();
  const commenter = t(`preview.commenter.${sender.platform}`);
  const textOnly = account?.textOnly ?? false;
  const {publicReply, prompt, message, losesButton} = conversationOf(
    fields,
    {...sender, textOnly},
    commenter,
  );

  return (
    <Card
      role="group"
      aria-label={t('preview.title')}
      style={{backgroundColor: useColors().list}}>
      <AppText role="heading" bold>
        {t('preview.title')}
      </AppText>
      <AppText variant="caption" color="muted">
        {t('preview.underPost')}
      </AppText>
      <PreviewComment
        author={commenter}
        text={
          fields.triggerWords[0] ??
          (fields.anyComment ? t('preview.anyComment') : '…')
        }
      />
      {publicReply ? (
        <PreviewComment
          isReply
          author={sender.accountName}
          text={publicReply}
        />
      ) : null}
      <Divider bold />
      <AppText variant="caption" color="muted">
        {t('preview.inMessages')}
      </AppText>
      {prompt && (
        <>
          <PreviewBubble {...prompt} />
          <PreviewBubble
            fromCommenter
            text={prompt.button?.label ?? t('preview.typedAnswer')}
          />
        </>
      )}
      <PreviewBubble {...message} />
      {losesButton && (
        <Banner
          tint="info"
          text={t(textOnly ? 'preview.textOnly' : 'preview.tooLongForButton', {
            limit: META_LIMITS.buttonText,
          })}
        />
      )}
    </Card>
  );
};
