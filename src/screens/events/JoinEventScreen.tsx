import {zodResolver} from '@hookform/resolvers/zod';
import {joinEventByCode} from '@stridekin/core/api/events';
import {useForm} from 'react-hook-form';
import {useJoinByCode} from '../../api/events';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormText} from '../../components/forms/TextField';
import {NeedsConnection} from '../../components/NeedsConnection';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {messageOf} from '../../tasks/Failure';
import {WHAT_OTHERS_SEE} from './JoinCard';

export function JoinEventScreen({navigation}: ScreenProps<'JoinEvent'>) {
  const joinByCode = useJoinByCode();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(joinEventByCode.body),
    defaultValues: {code: ''},
  });

  const join = handleSubmit(({code}) =>
    joinByCode(code).then(
      ({id}) => navigation.replace('Event', {id}),
      error => setError('code', {message: messageOf(error)}),
    ),
  );

  return (
    <Screen title="Join by code">
      <NeedsConnection to="join an event" />
      <FormText
        control={control}
        name="code"
        label="Join code"
        hint="Anyone who takes part can give you the code."
        placeholder="ABCD-2345"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={() => join()}
      />
      <Button label="Join event" onPress={join} />
      <AppText variant="caption" center>
        {WHAT_OTHERS_SEE}
      </AppText>
    </Screen>
  );
}
