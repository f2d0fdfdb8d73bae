import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useCoachChat} from '../../../api/coach';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Bubble} from '../../../components/chat/Bubble';
import {Inline} from '../../../components/Inline';
import type {OpenQuestion} from '../../../tasks/coach/CoachChat';
import {colors, space} from '../../../theme';
import {Referral} from './Referral';
import {Reply} from './Reply';

function Outcome({question}: {question: OpenQuestion}) {
  const chat = useCoachChat();
  const {referral, reply, problem} = question;
  if (referral) {
    return <Referral text={referral} />;
  }
  if (reply) {
    return <Reply message={reply} />;
  }
  if (problem) {
    return (
      <Bubble>
        <AppText variant="caption" color="darkRed">
          {problem}
        </AppText>
        <Inline style={styles.choices}>
          <Button
            label="Retry"
            icon="redo"
            fill
            onPress={() => chat.send(question)}
          />
          <Button
            label="Edit"
            kind="outline"
            fill
            onPress={() => chat.takeBack(question)}
          />
        </Inline>
      </Bubble>
    );
  }
  return (
    <Bubble>
      <Inline>
        <ActivityIndicator aria-hidden color={colors.navy} />
        <AppText variant="caption">Your coach is thinking…</AppText>
      </Inline>
    </Bubble>
  );
}

/** A question just asked, and what has become of it. */
export function OpenExchange({question}: {question: OpenQuestion}) {
  return (
    <View aria-live="polite" style={styles.exchange}>
      <Bubble isOwn text={question.text} />
      <Outcome question={question} />
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: {gap: space.s},
  choices: {marginTop: space.s},
});
