import {zodResolver} from '@hookform/resolvers/zod';
import {codeRequestSchema} from '@replywren/contract';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useErrorText} from '../../../lib/Hooks/useErrorText';
import {useRequestCode} from '../../../lib/Hooks/useSignIn';
import {SPACE} from '../../../styles/theme';
import {Button} from '../../Controls/Button';
import {TextField} from '../../Controls/TextField';

interface EmailFormProps {
  onCodeSent: (email: string) => void;
}

export const EmailForm = ({onCodeSent}: EmailFormProps): ReactElement => {
  const {t} = useTranslation('signIn');
  const errorText = useErrorText();
  const requestCode = useRequestCode();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: {email: ''},
  });
  const {field, fieldState} = useController({control, name: 'email'});

  const submit = handleSubmit(({email}) =>
    requestCode.mutate(email, {onSuccess: () => onCodeSent(email)}),
  );
  const refusal = requestCode.error ? errorText(requestCode.error) : undefined;

  return (
    <View style={styles.form}>
      <TextField
        ref={field.ref}
        label={t('email.label')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
        hint={t('email.hint')}
        error={fieldState.invalid ? t('email.invalid') : refusal}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={t('signIn')}
        busy={requestCode.isPending}
        onPress={submit}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: {gap: SPACE.sm},
});
