import {isWithin, LIMITS} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {typedUsage} from '../../../lib/Helpers/textUsage';
import {AppText} from '../../Controls/AppText';
import {Button} from '../../Controls/Button';
import {IconButton} from '../../Controls/IconButton';
import {CountedField} from './CountedField';
import {useDraftField, useEditing} from './editing';

/** The public reply itself is wording 1. */
const FIRST_NUMBER = 2;

export const VariantsSection = (): ReactElement => {
  const {t} = useTranslation('editor');
  const {editable} = useEditing();
  const {field, error} = useDraftField('publicReplyVariants');
  const variants = field.value;
  const atFault = Math.max(
    variants.findIndex(text => !isWithin(text.trim(), LIMITS.publicReply)),
    0,
  );

  return (
    <>
      <View>
        <AppText bold>{t('variants.title')}</AppText>
        <AppText variant="small" color="muted">
          {t('variants.hint')}
        </AppText>
      </View>
      {variants.map((variant, index) => (
        <CountedField
          key={index}
          ref={index === atFault ? field.ref : undefined}
          label={t('variants.label', {number: index + FIRST_NUMBER})}
          error={index === atFault ? error : undefined}
          usage={typedUsage(variant, LIMITS.publicReply)}
          value={variant}
          onChangeText={text =>
            field.onChange(
              variants.map((other, at) => (at === index ? text : other)),
            )
          }
          trailing={
            <IconButton
              icon="close"
              color="muted"
              label={t('variants.remove', {number: index + FIRST_NUMBER})}
              disabled={!editable}
              onPress={() =>
                field.onChange(variants.filter((_, at) => at !== index))
              }
            />
          }
        />
      ))}
      {variants.length < LIMITS.publicReplyVariants && (
        <Button
          kind="outlined"
          icon="plus"
          label={t('variants.add')}
          disabled={!editable}
          onPress={() => field.onChange([...variants, ''])}
        />
      )}
      <Divider bold />
    </>
  );
};
