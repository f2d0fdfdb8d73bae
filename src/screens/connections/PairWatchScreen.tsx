import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {pairCompanion} from '@stridekin/core/api/watch';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useCompanionChanges} from '../../api/companion';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FormText} from '../../components/forms/TextField';
import {NeedsConnection} from '../../components/NeedsConnection';
import {Screen} from '../../components/Screen';
import {useNotice} from '../../contexts/NoticeContext';
import {messageOf} from '../../tasks/Failure';

export function PairWatchScreen() {
  const navigation = useNavigation();
  const changes = useCompanionChanges();
  const showNotice = useNotice();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(pairCompanion.body),
    defaultValues: {code: ''},
  });

  const pair = handleSubmit(async ({code}) => {
    try {
      await changes.pair(code);
    } catch (error) {
      return setError('code', {message: messageOf(error)});
    }
    showNotice('Your watch is paired.');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen title="Pair a watch">
      <NeedsConnection to="pair your watch" />
      <AppText center>
        Open Stridekin on your Wear OS watch, and type the code that it shows.
      </AppText>
      <FormText
        control={control}
        name="code"
        label="Code on the watch"
        hint="The watch can add workouts and see today’s session, and nothing else. It replaces any watch that you paired before."
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        onSubmitEditing={() => pair()}
        style={styles.code}
      />
      <Button label="Pair" onPress={pair} />
      <AppText variant="caption" center>
        On an Apple Watch? Export its workouts as files, and import them under
        Connections.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: 28, letterSpacing: 4, textAlign: 'center'},
});
